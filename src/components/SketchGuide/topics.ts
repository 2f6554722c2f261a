export interface Topic {
  title: string;
  isOrdered?: boolean;
  points: string[];
}

export const NEEDS: Topic = {
  title: 'What you need',
  points: [
    'An Uno R3, classic Nano, Pro, Mega or Leonardo. Not an Uno R4, Nano 33, Nano Every or ESP32.',
    'An HM-10 or another Bluetooth LE module. HC-05 and HC-06 cannot work: they are Bluetooth Classic.',
  ],
};

export const STEPS: Topic[] = [
  {
    title: 'Upload it',
    isOrdered: true,
    points: [
      'As it comes, the sketch suits an HM-10 and needs no library. For another module, see below.',
      'Unplug the module from pins 0 and 1. A Leonardo can keep it.',
      'Choose your board and its port in the Arduino IDE, and press Upload.',
    ],
  },
  {
    title: 'Wire the HM-10',
    isOrdered: true,
    points: [
      'Connect GND to GND, and VCC to 5 V on a breakout board or 3.3 V on a bare module. Go by the names on yours: their order varies.',
      'Cross the data lines: the module’s TXD to pin 0 (RX), its RXD to pin 1 (TX).',
      'A bare module on a 5 V board needs a divider on its RXD, such as 1 kΩ over 2 kΩ.',
    ],
  },
];

export const OTHER_MODULES: Topic[] = [
  {
    title: 'HM-11, Seeed and CC2541 clones',
    points: [
      'Wire a clone, an HM-11 or a Grove BLE as the HM-10.',
      'Seeed BLE Shield: set its jumpers to pins 0 and 1.',
      'JDY-08 and newer HM-10 firmware are reported to need BAUD_RATE 115200, set at the top of the sketch.',
    ],
  },
  {
    title: 'Bluefruit UART, Nordic UART',
    points: [
      'Wire it as the HM-10.',
      'Bluefruit LE UART Friend: connect CTS to GND and set its switch to UART.',
    ],
  },
  {
    title: 'Bluefruit SPI, Shield, Feather',
    isOrdered: true,
    points: [
      'Set MODULE to BLUEFRUIT_SPI at the top of the sketch. A Shield or a Feather 32u4 needs no wires.',
      'SPI Friend: CS to D8, IRQ to D7, RST to D4, VIN to 5 V and GND to GND.',
      'MOSI, MISO and SCK go to D11, D12 and D13 on an Uno, D51, D50 and D52 on a Mega, and the ICSP header on a Leonardo.',
      'Add a Feather as a Leonardo. The Dashboard shows the radio’s pins as taken.',
    ],
  },
  {
    title: 'RedBear BLE Mini',
    points: [
      'Wire it as the HM-10, and set BAUD_RATE to 57600 at the top of the sketch.',
      'RedBear’s nRF8001 boards (BLE Shield, Blend Micro) are not supported.',
    ],
  },
];

export const CLEARING: Topic = {
  title: 'Clear a board',
  isOrdered: true,
  points: [
    'Unplug the module from pins 0 and 1. Disconnect any load that must not start: clearing erases the key and what the pins do at start-up.',
    'Join pin 0 to pin 1 with a jumper wire.',
    'Press the board’s reset button, and wait ten seconds.',
    'Remove the jumper, plug the module in again, and connect.',
  ],
};

export const ADVICE: Topic[] = [
  {
    title: 'If nothing connects',
    points: [
      'Not in the list: check its power, and that no other phone is connected to it.',
      'Do not pair it in the phone’s Bluetooth settings. If you did, remove it there.',
      'Sketch not detected: check the upload, that TX and RX are crossed, and the baud rate. Diagnostics, on the Dashboard, shows what arrives.',
      'The board keeps restarting: give motors, servos and relays their own supply.',
      'A relay clicks at power-up: move it off D13, which the bootloader blinks.',
    ],
  },
  {
    title: 'The lock',
    points: [
      'A locked board obeys only phones that have its key. Edit board shows the key, and can unlock.',
      'For a class set, set ALLOW_LOCK to 0 at the top of the sketch. Nobody can then lock that board.',
    ],
  },
  CLEARING,
];
