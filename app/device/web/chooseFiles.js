/**
 * Opens the browser's file dialog. Resolves to the chosen files, and to none if it is cancelled.
 * Expo's web pickers block the page on each file, and one rejects the pick over an unknown type.
 */
export function chooseFiles(attributes) {
  const input = Object.assign(document.createElement("input"), {
    type: "file",
    hidden: true,
    ...attributes,
  });
  document.body.append(input);
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => {
      input.remove();
      resolve([...input.files]);
    };
    input.click();
  });
}
