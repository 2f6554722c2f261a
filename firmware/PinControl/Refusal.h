// Why a line changed nothing.
#pragma once
#include <Arduino.h>

enum class Refusal : uint8_t {
  None,
  TooLong,
  Malformed,
  UnknownCommand,
  UnknownPin,
  SerialPin,
  RadioPin,
  TakenPin,
  UnknownMode,
  ModeNotOnPin,
  NotAnOutput,
  NotPlainOutput,
  NotAnInput,
  OutOfRange,
  OptionNotInMode,
  Unchecked,
  Locked,
  LockForbidden,
  NoIdentity,
  NoProof,
};

// The text for the E line, in flash.
PGM_P describe(Refusal refusal);
