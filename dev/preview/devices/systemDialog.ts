interface SystemDialogOptions {
  title: string;
  text: string;
  action: {label: string; onPress: () => void};
}

const createTextElement = (tagName: string, textContent: string) =>
  Object.assign(document.createElement(tagName), {textContent});

/** Shows a dialog in place of a screen that the phone's system would draw. */
export const showSystemDialog = ({
  title,
  text,
  action,
}: SystemDialogOptions) => {
  const dialog = document.createElement('dialog');
  dialog.className = 'system-dialog';
  dialog.ariaLabel = title;
  dialog.onclose = () => dialog.remove();

  const actionButton = createTextElement('button', action.label);
  actionButton.onclick = action.onPress;

  // Either button submits this form, which closes the dialog.
  const form = document.createElement('form');
  form.method = 'dialog';
  form.append(actionButton, createTextElement('button', 'Close'));

  dialog.append(
    createTextElement('h2', title),
    createTextElement('p', text),
    form,
  );
  document.body.append(dialog);
  dialog.showModal();
};
