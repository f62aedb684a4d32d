const FRAME_ID = 'print-frame';

/** Opens the browser's print dialog, which can save a PDF. expo-print would print the app's own page. */
export async function sharePdf({ name, html }: { name: string; html: string }): Promise<void> {
  document.getElementById(FRAME_ID)?.remove();

  const frame = document.createElement('iframe');
  frame.id = FRAME_ID;
  frame.title = name;
  frame.hidden = true;
  // The document holds users' text, so no script in it may run.
  frame.setAttribute('sandbox', 'allow-same-origin allow-modals');
  frame.srcdoc = html;

  const loaded = new Promise((resolve) => frame.addEventListener('load', resolve, { once: true }));
  document.body.append(frame);
  await loaded;
  frame.contentWindow?.print();
}
