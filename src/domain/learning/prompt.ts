/** What a learning drive shows and says. */
export interface Prompt {
  title: string;
  detail: string;
  speech: string;
}

/** Returns a prompt that is spoken as written. */
export function createPrompt(title: string, detail: string): Prompt {
  return { title, detail, speech: `${title}. ${detail}` };
}
