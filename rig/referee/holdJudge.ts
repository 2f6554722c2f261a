// A release that cannot get through is the fail-safe's job, and that has 1 s.
const RELEASE_MS = 1000;

/** Decides whether a Hold has stayed on without a finger. */
export class HoldJudge {
  private isPressed = false;
  private isOn = false;
  private looseSince = Infinity;

  touched(isPressed: boolean, at: number): void {
    this.isPressed = isPressed;
    this.follow(at);
  }

  driven(isOn: boolean, at: number): void {
    this.isOn = isOn;
    this.follow(at);
  }

  /** True, once, when it has been so for too long. */
  hasStuck(now: number): boolean {
    if (now - this.looseSince <= RELEASE_MS) return false;
    this.looseSince = Infinity;
    return true;
  }

  private follow(at: number): void {
    this.looseSince = this.isOn && !this.isPressed ? Math.min(this.looseSince, at) : Infinity;
  }
}
