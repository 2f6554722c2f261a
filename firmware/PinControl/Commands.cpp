#include "Commands.h"

#include "Lock.h"
#include "Memory.h"
#include "Noise.h"
#include "Outbox.h"
#include "Parser.h"
#include "Pins.h"
#include "Recorder.h"
#include "Records.h"
#include "Session.h"
#include "SetUps.h"

namespace commands {
namespace {
// Once the app has spoken, a bare M or W is more likely a damaged frame than a person typing.
bool requiresChecks;

void queueReading(char tag, const Command &command) {
  if (command.isAnalog) return outbox::add(tag, Reply::AnalogInput, command.pin);
  const PinState &state = pins::stateOf(command.pin);
  if (state.hasPulse && tag != NO_TAG) {
    outbox::add(tag, Reply::Pulse, command.pin, records::of(command.pin).pulse.serial);
  } else if (state.isOutput() && !state.isDriven && tag != NO_TAG) {
    outbox::add(tag, Reply::Undriven, command.pin);
  } else if (state.mode == Mode::Pwm || state.mode == Mode::Servo) {
    outbox::add(tag, Reply::WrittenValue, command.pin, state.value);
  } else if (state.isDriven) {
    outbox::add(tag, Reply::WrittenLevel, command.pin, state.value);
  } else {
    outbox::add(tag, Reply::DigitalInput, command.pin);
  }
}

Refusal changeAnalogPin(const Command &command) {
  if (command.verb == 'W') return Refusal::NotAnOutput;
  if (command.verb == 'O') return Refusal::OptionNotInMode;
  return Mode(command.argument) == Mode::Analog ? Refusal::None : Refusal::ModeNotOnPin;
}

Refusal changePin(const Command &command) {
  if (command.verb == 'M' && !isMode(command.argument)) return Refusal::UnknownMode;
  if (command.isAnalog) return changeAnalogPin(command);
  if (command.verb == 'M') return pins::setMode(command.pin, Mode(command.argument));
  if (command.verb == 'O') return pins::setOptions(command.pin, command.argument);
  if (command.verb == 'U') return recorder::assign(command.pin, SetUp::fromCode(command.code));
  return pins::write(command.pin, command.argument, session::phone());
}

Refusal pulse(char tag, const Command &command) {
  if (command.isAnalog) return Refusal::NotPlainOutput;
  const SetUp setUp = setUps::of(command.pin);
  if (command.isLong && setUp.kind() != Kind::PulseInSeconds) return Refusal::OutOfRange;
  const uint32_t ms = command.isLong ? setUp.pulseLength() * 1000 : command.argument;
  const Refusal refusal = pins::startPulse(command.pin, ms, command.serial, session::phone());
  if (refusal == Refusal::None) queueReading(tag, command);
  return refusal;
}

void turnOff(const Command &command) {
  if (command.isAnalog) return;
  if (command.pin == NO_PIN) pins::turnAllOff(session::phone());
  else pins::turnOff(command.pin, session::phone());
}

void startOver(char tag) {
  // Whoever starts over has not asked for what the last session left running.
  if (session::isOpen()) pins::tripFailSafes();
  recorder::follow(false);
  session::introduce(NO_PHONE);
  lock::endSession();
  outbox::add(tag, Reply::Abilities, 0, session::isFresh());
  if (!lock::isLocked()) session::open(tag);
}

void introduce(char tag, const Command &command) {
  session::offerEpoch(command.argument);
  if (command.phone == NO_PHONE) return outbox::add(tag, Reply::Epoch);
  session::introduce(command.phone);
  pins::forgetPhone();
  outbox::add(tag, Reply::Digests);
}

void identify(char tag, const Command &command) {
  if (lock::isLocked()) {
    lock::endSession();
    lock::makeChallenge();
  } else {
    lock::offerId(command.bytes);
    recorder::follow(true);
  }
  outbox::add(tag, Reply::Identity, 0, lock::isLocked());
}

void prove(char tag, const Command &command) {
  if (!lock::acceptsProof(command.bytes)) return outbox::add(tag, Reply::Closed, 0, session::isFresh());
  session::open(tag);
  recorder::follow(true);
  outbox::add(tag, Reply::Done);
}

// L locks or unlocks, and Y clears.
Refusal changeOwner(char tag, const Command &command) {
  const bool locks = command.byteCount == lock::KEY_BYTES;
  const bool hasProof = command.byteCount == lock::PROOF_BYTES;
  if (lock::isLocked() && !(hasProof && lock::acceptsRemoval(command.bytes))) return Refusal::NoProof;
  if (locks && !lock::isAllowed()) return Refusal::LockForbidden;
  if (locks && !lock::hasId()) return Refusal::NoIdentity;
  // Queued first, to carry the check of the session that asked.
  outbox::add(tag, Reply::Saved);
  session::close();
  lock::setKey(locks ? command.bytes : nullptr);
  if (command.verb == 'Y') {
    memory::clear();
    recorder::clear();
  }
  return Refusal::None;
}

Refusal run(char tag, const Command &command) {
  switch (command.verb) {
    case 'H':
      outbox::add(tag, Reply::Hello);
      return Refusal::None;
    case 'V':
      startOver(tag);
      return Refusal::None;
    case 'I':
      identify(tag, command);
      return Refusal::None;
    case 'F':
      prove(tag, command);
      return Refusal::None;
    case 'L':
    case 'Y': return changeOwner(tag, command);
    case 'C':
      session::open(tag);
      outbox::add(tag, Reply::Done);
      return Refusal::None;
    case 'B':
      outbox::add(tag, Reply::Beat);
      return Refusal::None;
    case 'X':
      session::close();
      outbox::add(tag, Reply::Closed);
      return Refusal::None;
    case 'P': return pulse(tag, command);
    case 'Q':
      turnOff(command);
      outbox::add(tag, Reply::Done);
      return Refusal::None;
    case 'N':
      if (command.isAnalog || pins::stateOf(command.pin).mode != Mode::Input) return Refusal::NotAnInput;
      outbox::add(tag, Reply::Count, command.pin);
      return Refusal::None;
    case 'G':
      introduce(tag, command);
      return Refusal::None;
    case 'T':
      outbox::add(tag, Reply::Rows, command.pin);
      return Refusal::None;
    case 'R':
      queueReading(tag, command);
      return Refusal::None;
  }
  if (tag == NO_TAG) return requiresChecks ? Refusal::Unchecked : changePin(command);

  const Refusal refusal = changePin(command);
  if (refusal == Refusal::None) {
    const bool tellsOptions = command.verb != 'W' && !command.isAnalog;
    outbox::add(tag, Reply::Done, 0, tellsOptions ? pins::stateOf(command.pin).options : 0);
  }
  return refusal;
}

bool isCommand(Refusal refusal) {
  return refusal != Refusal::TooLong && refusal != Refusal::Malformed && refusal != Refusal::UnknownCommand;
}

bool admit(char tag, char verb) {
  // During a session any bare line but a hello is the remains of a damaged frame.
  if (tag == NO_TAG) return verb == 'H' || !session::isOpen();
  requiresChecks = true;
  // An app that only means to continue does not know of the reset yet.
  if (verb == 'V' || (verb == 'C' && !session::isFresh())) return true;
  if (session::isOpen()) return session::advance(tag);
  outbox::add(tag, Reply::Closed, 0, session::isFresh());
  return false;
}

bool admitWhileLocked(const Line &line, char verb) {
  if (line.tag == NO_TAG) {
    if (verb != 'H' && !session::isOpen()) outbox::add(NO_TAG, Reply::Error, 0, uint8_t(Refusal::Locked));
    return verb == 'H';
  }
  requiresChecks = true;
  const bool isGreeting = verb == 'V' || verb == 'I' || verb == 'F';
  if (isGreeting && line.isPlain) return true;
  if (!session::isOpen()) {
    outbox::add(line.tag, Reply::Closed, 0, session::isFresh());
  } else if (isGreeting || !line.isKeyed) {
    lock::noteFailedCheck();
  } else if (admit(line.tag, verb)) {
    lock::noteGoodCommand();
    return true;
  }
  return false;
}
}

void handle(const Line &line) {
  Command command = {};
  Refusal refusal = line.isTooLong ? Refusal::TooLong : parse(line.text, line.tag != NO_TAG, command);
  if (isCommand(refusal)) {
    noise::endStreak();
  } else if (line.tag != NO_TAG || !noise::mayAnswer()) {
    // A good check on something that is no command marks the board's own reply, come back.
    // It says nothing of the app, so it must not hold off the fail-safe.
    if (line.tag != NO_TAG && !line.isKeyed) lock::noteFailedCheck();
    return;
  }
  const char verb = refusal == Refusal::None ? command.verb : 0;
  const bool isGuarded = lock::isLocked() && isCommand(refusal);
  if (!(isGuarded ? admitWhileLocked(line, verb) : admit(line.tag, verb))) return;
  if (refusal == Refusal::None) refusal = run(line.tag, command);
  if (refusal != Refusal::None) outbox::add(line.tag, Reply::Error, 0, uint8_t(refusal));
}
}
