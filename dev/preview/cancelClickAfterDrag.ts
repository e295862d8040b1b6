/**
 * On a phone, a pan gesture cancels the press beneath it. A browser still sends
 * a click after a mouse drag, so this module stops that click.
 */
const MAX_CLICK_DISTANCE = 12;

let pointerDownX = 0;

window.addEventListener(
  'pointerdown',
  event => {
    pointerDownX = event.clientX;
  },
  {capture: true},
);

window.addEventListener(
  'click',
  event => {
    const isFromPointer = event.detail > 0;
    if (
      isFromPointer &&
      Math.abs(event.clientX - pointerDownX) > MAX_CLICK_DISTANCE
    ) {
      event.stopPropagation();
    }
  },
  {capture: true},
);
