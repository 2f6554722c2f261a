interface Topic {
  title: string;
  isOrdered?: boolean;
  points: string[];
}

export const TOPICS: Topic[] = [
  {
    title: 'Upload it',
    isOrdered: true,
    points: [
      'Open PinControl.ino in the Arduino IDE. It needs no library.',
      'Set MODULE and BAUD_RATE at its top. As it comes, it suits an HM-10.',
      'Unplug a serial module from pins 0 and 1 while you upload. A Leonardo can keep it.',
    ],
  },
  {
    title: 'Wire a serial module',
    isOrdered: true,
    points: [
      'Connect GND to GND, and VCC to 5 V on a breakout board or 3.3 V on a bare module.',
      'Cross the data lines: the module’s TX to pin 0 (RX), its RX to pin 1 (TX).',
      'A bare module on a 5 V board needs a divider on its RX, such as 1 kΩ over 2 kΩ.',
      'Seeed BLE Shield: set its jumpers to pins 0 and 1.',
      'Bluefruit UART Friend: connect CTS to GND and set its switch to UART.',
      'RedBear BLE Mini: set BAUD_RATE to 57600.',
    ],
  },
  {
    title: 'Wire a Bluefruit on SPI',
    isOrdered: true,
    points: [
      'Set MODULE to BLUEFRUIT_SPI. A Shield or a Feather 32u4 needs no wires.',
      'SPI Friend: CS to D8, IRQ to D7, RST to D4, VIN to 5 V and GND to GND.',
      'MOSI, MISO and SCK go to D11, D12 and D13 on an Uno, D51, D50 and D52 on a Mega, and the ICSP header on a Leonardo.',
      'Add a Feather as a Leonardo. The Dashboard shows the radio’s pins as taken.',
    ],
  },
  {
    title: 'Supported modules',
    points: [
      'HM-10 and other CC2541 modules, and HM-11 (Seeed BLE Shield, Grove BLE).',
      'Bluefruit LE UART Friend, SPI Friend, Shield and Feather 32u4, and other Nordic UART modules.',
      'RedBear BLE Mini. RedBear’s nRF8001 boards (BLE Shield, Blend Micro) are not supported.',
    ],
  },
  {
    title: 'If nothing connects',
    points: [
      'Not in the list: check its power, and that no other phone is connected to it.',
      'Do not pair it in the phone’s Bluetooth settings. If you did, remove it there.',
      'Sketch not detected: check the upload, that TX and RX are crossed, and the baud rate. JDY-08 and newer HM-10 firmware are reported to use 115200.',
      'The board keeps restarting: give motors, servos and relays their own supply.',
      'A relay clicks at power-up: move it off D13, which the bootloader blinks.',
    ],
  },
  {
    title: 'Who else can connect',
    points: [
      'As these modules ship, anyone in range can connect to one and switch its pins.',
      'A genuine HM-10 can demand a PIN. With no phone connected, send it AT+PASS followed by six digits, then AT+TYPE2, from a serial terminal with no line ending.',
      'That is reported to lock up some clones. Without a PIN, wire nothing that would be dangerous in a stranger’s hands.',
    ],
  },
];
