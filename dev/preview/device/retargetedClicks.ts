/**
 * React Native drops a touch whose control unmounts before the release. Chromium instead clicks
 * whatever is then under the finger, and react-native-web reports that click as a press.
 */
export function suppressRetargetedClicks(): void {
  let pressedControl: Element | null = null;

  function recordPressedControl(event: PointerEvent): void {
    const target = event.target as Element;
    pressedControl = target.closest('button, [tabindex]') ?? target;
  }

  function stopRetargetedClick(event: MouseEvent): void {
    const isPointerClick = event.detail > 0;
    if (isPointerClick && pressedControl?.isConnected === false) {
      event.stopPropagation();
    }
  }

  window.addEventListener('pointerdown', recordPressedControl, { capture: true });
  window.addEventListener('click', stopRetargetedClick, { capture: true });
}
