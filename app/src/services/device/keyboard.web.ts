/**
 * Fits the page into the part of the window that the keyboard leaves. Safari ignores `interactive-widget`:
 * it keeps the page's height and slides the page up, which hides the buttons at its foot.
 */
export function followKeyboard(): void {
  const viewport = window.visualViewport;
  if (!viewport) return;
  const fit = () => {
    const { style } = document.body;
    // Zooming in makes the visible part smaller too, and must move nothing.
    const isCovered =
      viewport.scale < 1.01 &&
      viewport.height < document.documentElement.clientHeight - 1;
    style.height = isCovered ? `${viewport.height}px` : '';
    // With a transform, dialogs are laid out within the body too.
    style.transform = isCovered ? `translateY(${viewport.offsetTop}px)` : '';
  };
  viewport.addEventListener('resize', fit);
  viewport.addEventListener('scroll', fit);
}
