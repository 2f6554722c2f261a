// Each pin's last value and who wrote it, and when to save them within a budget of wear.
#pragma once
#include "Rings.h"

namespace lastValues {
// What the pin starts with.
void begin(uint8_t pin, rings::Entry entry);
// The same from an older record: it is saved ahead of the set-ups.
void inherit(uint8_t pin, uint8_t distance, uint16_t writer);
void creditStart(uint32_t run);

uint8_t distanceOf(uint8_t pin);
uint16_t writerOf(uint8_t pin);
// Since the board started.
bool isWritten(uint8_t pin);

void markWritten(uint8_t pin);
// A value that must rest counts as off until it has, so that a dragged slider costs two saves.
void replace(uint8_t pin, uint8_t distance, uint16_t writer, bool mustRest);
// For a set-up that gives values another meaning. An off is saved first, then the set-ups, then this
// value, so that no power cut pairs a set-up with another's value.
void redefine(uint8_t pin, uint8_t distance);
bool holdsUpSetUps();
void noteSetUpsSaved();

void keepTime();
// Deals with one byte or one pin, and only while the EEPROM is ready.
void advance();
}
