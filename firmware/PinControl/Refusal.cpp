#include "Refusal.h"

PGM_P describe(Refusal refusal) {
  switch (refusal) {
    case Refusal::TooLong: return PSTR("line too long");
    case Refusal::UnknownCommand: return PSTR("unknown command");
    case Refusal::UnknownPin: return PSTR("unknown pin");
    case Refusal::SerialPin: return PSTR("pin reserved for serial");
    case Refusal::RadioPin: return PSTR("pin reserved for radio");
    case Refusal::TakenPin: return PSTR("pin taken by own code");
    case Refusal::UnknownMode: return PSTR("unknown mode");
    case Refusal::ModeNotOnPin: return PSTR("pin lacks that mode");
    case Refusal::NotAnOutput: return PSTR("set mode O, P or S first");
    case Refusal::NotPlainOutput: return PSTR("set mode O first");
    case Refusal::NotAnInput: return PSTR("set mode I first");
    case Refusal::OutOfRange: return PSTR("value out of range");
    case Refusal::OptionNotInMode: return PSTR("mode lacks that option");
    case Refusal::Unchecked: return PSTR("checks are on until reset");
    case Refusal::Locked: return PSTR("board is locked");
    case Refusal::LockForbidden: return PSTR("locking is forbidden");
    case Refusal::NoIdentity: return PSTR("set an identity first");
    case Refusal::NoProof: return PSTR("needs proof of the key");
    default: return PSTR("malformed line");
  }
}
