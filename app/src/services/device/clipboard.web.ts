// expo-clipboard is not used here, because it reports success when a browser has refused.
const TYPE = 'text/plain';

/** Call it during the tap. Safari refuses a write that begins later, but waits for the text of one that has begun. */
export async function copyText(
  coming: Promise<string | undefined>,
): Promise<boolean> {
  if (!navigator.clipboard?.write) return copyBySelecting(await coming);
  const blob = coming.then(text => {
    if (!text) throw new Error('There is nothing to copy');
    return new Blob([text], { type: TYPE });
  });
  const written = navigator.clipboard.write([
    new ClipboardItem({ [TYPE]: blob }),
  ]);
  return Promise.all([blob, written]).then(
    () => true,
    () => false,
  );
}

/** For plain http and older browsers. */
function copyBySelecting(text: string | undefined): boolean {
  if (!text) return false;
  const field = document.body.appendChild(document.createElement('textarea'));
  field.value = text;
  field.select();
  const isCopied = document.execCommand('copy');
  field.remove();
  return isCopied;
}
