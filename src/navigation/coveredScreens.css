/*
 * The web's stack takes a covered screen out of the layout. The pin grid then finds its tiles have no
 * height and mounts them all, in a task that is too long for the heartbeat.
 * This keeps the screen laid out, as a phone does, and still unseen and out of the keyboard's reach.
 */
@supports (content-visibility: hidden) {
  [aria-hidden='true'][style*='display: none'] {
    display: flex !important;
    content-visibility: hidden;
  }
}
