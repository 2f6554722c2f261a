#include "Recorder.h"

#include "LastValues.h"
#include "Session.h"
#include "SetUps.h"

namespace recorder {
namespace {
bool isFollowing;
bool isValuesTurn;

bool takesPartials() { return isFollowing && session::phone() == NO_PHONE; }

SetUp partialOf(uint8_t pin) { return SetUp::partial(pins::stateOf(pin).mode, pins::stateOf(pin).options); }

void record(uint8_t pin, SetUp setUp) {
  const SetUp old = setUps::of(pin);
  if (setUp.code() == old.code()) return;
  setUps::put(pin, setUp);
  if (!setUp.sharesValuesWith(old)) lastValues::redefine(pin, setUp.distanceOf(pins::stateOf(pin)));
}
}

Refusal assign(uint8_t pin, SetUp setUp) {
  if (!setUp.makesSense()) return Refusal::OutOfRange;
  if (!pins::offers(pin, setUp.mode())) return Refusal::ModeNotOnPin;
  const SetUp old = setUps::of(pin).exists() ? setUps::of(pin) : partialOf(pin);
  const PinState &state = pins::stateOf(pin);
  const uint8_t mute = setUp.kind() == Kind::Input ? state.options & OPTION_MUTED : 0;
  pins::configure(pin, setUp.mode(), setUp.options() | mute);
  if (state.mode == Mode::Output && state.isDriven && !setUp.sharesOffWith(old)) pins::preset(pin, setUp.valueAt(0));
  record(pin, setUp);
  return Refusal::None;
}

void clear() {
  for (uint8_t pin = FIRST_DIGITAL; pin <= LAST_DIGITAL; pin++) assign(pin, {});
  setUps::clear();
}

void follow(bool follows) { isFollowing = follows; }

void noteSetUp(uint8_t pin, bool hasChanged) {
  const bool isRecorded = setUps::of(pin).exists();
  if (isRecorded && !hasChanged) return;
  const PinState &state = pins::stateOf(pin);
  // Until an output is written, its off level may be still to come.
  const bool isKnown = state.mode == Mode::Input || (state.isDriven && isRecorded);
  record(pin, takesPartials() && isKnown ? partialOf(pin) : SetUp{});
}

void noteWrite(uint8_t pin, uint16_t writer, bool hasChanged) {
  const bool isFirst = !lastValues::isWritten(pin);
  lastValues::markWritten(pin);
  if (takesPartials() && !setUps::of(pin).exists()) record(pin, partialOf(pin));
  const SetUp setUp = setUps::of(pin);
  if (!setUp.exists()) return;
  const uint8_t distance = setUp.distanceOf(pins::stateOf(pin));
  // A recorded off may stand for an on that its writer would restore, so another's off replaces it.
  const bool isNewOff = !distance && (isFirst || hasChanged);
  if (isNewOff || distance != lastValues::distanceOf(pin)) {
    lastValues::replace(pin, distance, writer, setUp.mode() != Mode::Output);
  }
}

void advance() {
  isValuesTurn = !isValuesTurn;
  if (!setUps::isSaving() || isValuesTurn || lastValues::holdsUpSetUps()) return lastValues::advance();
  setUps::advance();
  if (!setUps::isSaving()) lastValues::noteSetUpsSaved();
}
}
