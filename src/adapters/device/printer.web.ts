import type { Printer } from '../../ports/printer';

function loadPrintFrame(html: string): Promise<HTMLIFrameElement> {
  const frame = document.createElement('iframe');
  // Without `allow-scripts`, nothing in the document can run.
  frame.sandbox.add('allow-same-origin', 'allow-modals');
  frame.title = 'Print preview';
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
  frame.srcdoc = html;
  return new Promise((resolve) => {
    frame.addEventListener('load', () => resolve(frame));
    document.body.append(frame);
  });
}

/** In a browser, expo-print ignores `html` and prints the app's own page. */
export function createPrinter(): Printer {
  // Some browsers return from `print` with the dialog open, so a frame stays until the next job.
  let frame: HTMLIFrameElement | undefined;
  return {
    async printHtml(html) {
      frame?.remove();
      frame = await loadPrintFrame(html);
      if (!frame.contentWindow) throw new Error('The print frame has no contentWindow');
      frame.contentWindow.print();
    },
  };
}
