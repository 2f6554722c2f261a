/*
 * The web's stack takes a covered screen out of the layout. The pin grid then measures itself as empty and
 * rebuilds its tiles, there and back, in tasks that are too long for the heartbeat.
 * This keeps the screen laid out, as a phone does, and still unseen and out of the keyboard's reach.
 */
@supports (content-visibility: hidden) {
  [aria-hidden='true'][style*='display: none'] {
    display: flex !important;
    content-visibility: hidden;
  }
}
