let liveRegion: HTMLElement | undefined;

function createLiveRegion(): HTMLElement {
  const element = document.createElement('div');
  element.className = 'sr-only';
  element.setAttribute('aria-live', 'polite');
  return document.body.appendChild(element);
}

export function announceMessage(message: string): void {
  liveRegion ??= createLiveRegion();
  liveRegion.textContent = message;
}
