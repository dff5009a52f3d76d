type FormNode = Record<string, unknown>;

/** Parses Stripe's nested form encoding, such as `line_items[0][quantity]=1`. */
export function parseForm(text: string): FormNode {
  const root: FormNode = {};
  for (const [fieldName, value] of new URLSearchParams(text)) {
    let [key = '', ...childKeys] = fieldName.replaceAll(']', '').split('[');
    let node = root;
    for (const childKey of childKeys) {
      node = (node[key] ??= /^\d+$/.test(childKey) ? [] : {}) as FormNode;
      key = childKey;
    }
    node[key] = value;
  }
  return root;
}
