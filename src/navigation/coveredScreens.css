/*
 * The web's stack takes a covered screen out of the layout, so going back lays all of it out anew.
 * This keeps it laid out, as a phone does, and still unseen and out of the keyboard's reach.
 */
@supports (content-visibility: hidden) {
  [aria-hidden='true'][style*='display: none'] {
    display: flex !important;
    content-visibility: hidden;
  }
}
