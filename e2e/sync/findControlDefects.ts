/**
 * Lists the controls that lack a role, a label or a target of `minSize` dp.
 * It runs in the page, so it can use nothing from outside its body.
 */
export function findControlDefects(minSize: number): string[] {
  const CONTROL_SELECTOR =
    'button, input, textarea, [tabindex="0"], [role=button], [role=link], ' +
    '[role=switch], [role=radio], [role=checkbox], [role=tab]';
  const ICON_GLYPHS = /\p{Private_Use}/gu;

  function isExposed(control: HTMLElement): boolean {
    return (
      control.checkVisibility({ visibilityProperty: true }) &&
      control.closest('[aria-hidden=true], [inert]') === null &&
      // A modal's focus trap is focusable and is no control.
      control.role !== 'presentation'
    );
  }

  function isExemptFromMinSize(control: HTMLElement): boolean {
    const isKeyboardOpen =
      document.querySelector('[data-testid=keys]') !== null;
    const isInlineLink = getComputedStyle(control).display === 'inline';
    return isKeyboardOpen || isInlineLink;
  }

  function findDefects(control: HTMLElement): string[] {
    const text = control.innerText.replace(ICON_GLYPHS, '').trim();
    const label = control.getAttribute('aria-label') || text;
    const name = label || control.outerHTML.slice(0, 120);
    // The layout size, because rows near a round edge are drawn smaller.
    const { offsetWidth: width, offsetHeight: height } = control;
    const defects = [];
    if (!control.matches('[role], button, input, textarea')) {
      defects.push(`"${name}" has no role`);
    }
    if (label === '') {
      defects.push(`"${name}" has no label`);
    }
    if (Math.min(width, height) < minSize && !isExemptFromMinSize(control)) {
      defects.push(`"${name}" measures ${width} × ${height} dp`);
    }
    return defects;
  }

  const controls = [
    ...document.querySelectorAll<HTMLElement>(CONTROL_SELECTOR),
  ].filter(isExposed);
  return controls.length === 0
    ? ['The screen has no control']
    : controls.flatMap(findDefects);
}
