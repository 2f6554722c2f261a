#include "Outbox.h"

#include "Check.h"
#include "Inputs.h"
#include "Lock.h"
#include "Radio.h"
#include "Session.h"
#include "SetUps.h"

namespace outbox {
namespace {
// Room for a pasted read of every pin. The app never has more than eight lines unanswered.
constexpr uint8_t QUEUE_SIZE = DIGITAL_COUNT + ANALOG_COUNT;
// A push takes 14 ms at 9600 baud and is charged 21, which leaves replies a third of the wire.
constexpr uint8_t PUSH_COST_MS = 21;
constexpr uint8_t PUSH_BURST_MS = 2 * PUSH_COST_MS;
// All chattering pins together get one push in this time.
constexpr uint8_t CHATTER_GAP_MS = 120;

Message queue[QUEUE_SIZE];
uint8_t first, count;
uint8_t pushDebtMs, chatterDebtMs;
uint8_t paidAt;

void payDebts() {
  const uint8_t elapsed = uint8_t(millis()) - paidAt;
  paidAt += elapsed;
  pushDebtMs -= min(pushDebtMs, elapsed);
  chatterDebtMs -= min(chatterDebtMs, elapsed);
}

void send(const Message &message) {
  char frame[FRAME_SIZE];
  radio::write(frame, composeFrame(frame, message));
}

bool awaitsMemory(Reply reply) {
  if (reply == Reply::Saved) return lock::isSaving() || setUps::isSaving();
  return reply == Reply::Identity && lock::isSaving();
}

// What the owner asked about a pin is not told to whoever has come since.
bool isOrphan(const Message &message) {
  const Reply reply = message.reply;
  const bool tellsNothing = reply == Reply::Done || reply == Reply::Saved || reply == Reply::Closed;
  return message.isKeyed && !tellsNothing && !lock::isInSession();
}

// Busy pins leave credit over, so that a button's first edge need not wait for the next command.
uint8_t creditsNeeded(uint8_t pin, bool chattering) { return chattering ? 3 : inputs::isQuiet(pin) ? 1 : 2; }

bool push(bool chattering) {
  const uint8_t pin = inputs::nextWithNews(chattering);
  if (pin == NO_PIN || session::pushCredits() < creditsNeeded(pin, chattering)) return false;
  const bool isKeyed = lock::isInSession();
  send({session::pushTag(), isKeyed ? Reply::MaskedInput : Reply::DigitalInput, isKeyed, pin, 0});
  session::countPush();
  pushDebtMs += PUSH_COST_MS;
  if (chattering) chatterDebtMs = CHATTER_GAP_MS;
  return true;
}
}

// When full, the reply is dropped. Pausing the input instead would overflow the UART's buffer,
// and a byte lost there can turn one pin's name into another's.
void add(char tag, Reply reply, uint8_t pin, uint8_t value) {
  const bool isKeyed = tag != NO_TAG && lock::isInSession();
  if (count < QUEUE_SIZE) queue[(first + count++) % QUEUE_SIZE] = {tag, reply, isKeyed, pin, value};
}

void sendNext() {
  payDebts();
  if (!radio::isReady()) return;
  const bool mayPush = session::pushCredits() > 0 && pushDebtMs <= PUSH_BURST_MS;
  if (mayPush && push(false)) return;
  if (count > 0) {
    if (awaitsMemory(queue[first].reply)) return;
    if (!isOrphan(queue[first])) send(queue[first]);
    first = (first + 1) % QUEUE_SIZE;
    count--;
  } else if (mayPush && pushDebtMs == 0 && chatterDebtMs == 0) {
    push(true);
  }
}
}
