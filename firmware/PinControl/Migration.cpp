#include "Migration.h"

#include "LastValues.h"
#include "MemoryMap.h"
#include "Radio.h"
#include "Recorder.h"
#include "SetUps.h"

namespace migration {
namespace {
enum OldKind : uint8_t { ABSENT, AS_INPUT, AS_OUTPUT, AS_PWM };

struct OldPin {
  uint8_t options : 6;
  uint8_t kind : 2;
  uint8_t value;

  // An absent pin may be a servo. As a partial Input it is left for a phone to fill in.
  Mode mode() const { return kind == AS_OUTPUT ? Mode::Output : kind == AS_PWM ? Mode::Pwm : Mode::Input; }
};

// It lives on the stack, since it is needed only as the board starts.
struct OldRecord {
  OldPin all[DIGITAL_COUNT];
  Journal journal{memoryMap::PINS_AT, memoryMap::OLD_PINS_SLOTS, all, sizeof all};
};
static_assert(sizeof OldRecord::all == memoryMap::OLD_PINS_SIZE, "The map must match");

void convert(uint8_t pin, OldPin old) {
  const SetUp setUp = SetUp::partial(old.mode(), old.options);
  setUps::put(pin, setUp);
  if (setUp.startsAtLast() && setUp.largestDistance()) lastValues::inherit(pin, old.value ^ setUp.valueAt(0), NO_PHONE);
  else lastValues::inherit(pin, 0, ANY_PHONE);
}
}

bool load() {
  OldRecord old;
  if (!old.journal.load()) return false;
  // An empty record is replaced too, or the older slots behind it could count again.
  setUps::clear();
  bool hasPins = false;
  for (const OldPin &pin : old.all) hasPins |= pin.kind != ABSENT;
  for (uint8_t pin = FIRST_DIGITAL; hasPins && pin <= LAST_DIGITAL; pin++) {
    if (!radio::owns(pin)) convert(pin, old.all[pin - FIRST_DIGITAL]);
  }
  return true;
}

void finish() {
  OldRecord old;
  old.journal.load();
  // The first slot is the last to be overwritten: after the rings, and the first copy of the set-ups.
  old.journal.shrinkToFirstSlot();
  while (setUps::isSaving()) recorder::advance();
}
}
