html {
  color-scheme: dark;
  background: #000;
}

/* Gives react-native-web's switch the proportions of the phone's own. */
div:has(> input[role='switch']) {
  width: 51px !important;
  height: 31px !important;
}
div:has(> input[role='switch']) > div:first-child {
  height: 31px;
  border-radius: 16px !important;
}
div:has(+ input[role='switch']) {
  width: 31px !important;
  height: 31px !important;
  scale: 0.87;
  background: #fff !important;
}
div:has(+ input[role='switch']:checked) {
  margin-left: -31px !important;
}

dialog {
  width: 270px;
  padding: 20px 0 0;
  border: 0;
  border-radius: 16px;
  background: #26282e;
  color: #f5f6f7;
  font: 15px/20px Barlow_400Regular;
  text-align: center;
}
dialog::backdrop {
  background: rgb(0 0 0 / 60%);
}
dialog h2 {
  margin: 0 16px;
  font: 17px/22px Barlow_600SemiBold;
  overflow-wrap: anywhere;
}
dialog p {
  margin: 6px 16px 18px;
}
dialog button {
  width: 50%;
  height: 46px;
  border: 0;
  border-top: 1px solid #3d414b;
  outline: 0;
  background: none;
  color: #4db8ff;
  font: 17px Barlow_600SemiBold;
}
dialog button:last-child {
  border-left: 1px solid #3d414b;
  color: #ff6a5f;
}

#dev-panel details {
  position: fixed;
  top: 0;
  left: 50%;
  z-index: 1;
  max-height: 70vh;
  overflow-y: auto;
  transform: translateX(-50%);
  border: 1px solid #3d414b;
  border-top: 0;
  border-radius: 0 0 10px 10px;
  background: #1e2025f2;
  color: #f5f6f7;
  font: 12px system-ui;
}
#dev-panel details[open] {
  width: 300px;
}
#dev-panel summary {
  padding: 1px 10px 2px;
  color: #ff9f0a;
  cursor: pointer;
}
#dev-panel fieldset {
  margin: 6px;
  border: 1px solid #3d414b;
  border-radius: 6px;
}
#dev-panel label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  min-height: 24px;
}
#dev-panel select,
#dev-panel input:not([type='checkbox']) {
  box-sizing: border-box;
  width: 140px;
}
