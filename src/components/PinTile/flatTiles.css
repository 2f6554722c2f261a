/*
 * On the web every view and text is a layer, and a browser walks all layers for each touch and frame.
 * In a tile, only the settings button and the slider's thumb lie over anything.
 */
[data-testid^='tile-'] div:not([data-testid^='icon-button'], [role='slider'] *) {
  position: static;
  z-index: auto;
}
