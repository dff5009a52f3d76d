/** No sample can be read while one of these is on. */
export const OUTAGE_FAULTS = {
  silent: 'Answers nothing',
  linkDropped: 'Drops the BLE link and cannot be reached',
  ignitionOff: '7F 01 22, then NO DATA; a search ends in UNABLE TO CONNECT',
  rpmUnsupported: 'No ECU has PID 0C',
  speedUnsupported: 'No ECU has PID 0D',
  throttleUnsupported: 'No ECU has PID 11 or 49',
} as const;

/** Each of these affects a random 5 % of OBD requests. */
export const INTERMITTENT_FAULTS = {
  noDataBursts: 'NO DATA to one to six requests in a row',
  droppedResponses: 'No response and no prompt',
  lateResponses: 'Output stalls for 1.3 s, then arrives in order',
  foreignResponses: 'The response to another PID arrives instead',
  truncatedResponses: 'The response is cut short before the prompt',
  missingDigits: 'One hexadecimal digit is lost',
  corruptedMultiFrame: 'The length line repeats and segments are misnumbered',
  dataErrors: 'A wrong value, flagged with <DATA ERROR or <RX ERROR',
  adapterErrors: 'BUFFER FULL, BUS BUSY, CAN ERROR or another error text',
  outputFloods: '8 kB of text with no prompt',
  lowVoltageResets: 'LV RESET, and all settings are lost',
  fatalCanErrors: 'ERR94, and all settings are lost',
  unexpectedBanners: 'A banner, and all settings are lost',
} as const;

/** Lasting traits of an adapter or a vehicle. */
export const TRAIT_FAULTS = {
  basicCommandsOnly: 'Answers ? to all but the six init commands, 010C, 010D and 0111',
  pairingDialog: 'Drops input for 20 s after the first subscription',
  nulPaddedName: 'The advertised name ends in NUL bytes',
  resetOnConnect: 'Resets when BLE connects and drops input meanwhile',
  moduleStatusLine: 'The Bluetooth module prints its own status line',
  firstResetUnanswered: 'Ignores the first ATZ of a connection',
  okBeforeBanner: 'Prints OK and the banner on one line',
  questionMarkBeforeBanner: 'Prints ? before the banner',
  noiseBytes: 'Inserts bytes 00, FC and FF',
  formatSettingsIgnored: 'Echo, line feeds and spaces stay on',
  singleCarriageReturn: 'No blank line before the prompt',
  separatePrompt: 'The prompt comes in a notification of its own',
  stalePrompt: 'An extra prompt precedes each response',
  duplicateErrors: 'Prints each OBD error and its prompt twice',
  paddedSingleFrames: 'Prints the padding of single CAN frames',
  unpaddedMultiFrame: 'Trims the padding of the last CAN frame',
  zeroPadding: 'CAN padding is 00 instead of AA',
  reversedPidOrder: 'Answers several PIDs in reverse order',
  tryProtocolRejected: 'Answers ? to ATTP',
  tryProtocolHangs: 'ATTP A0 makes it unresponsive',
  timeoutSettingIgnored: 'Acknowledges ATST and ignores it',
  longDefaultTimeout: 'Waits all of ATST, which defaults to 1 s',
  countIgnored: 'Ignores the count suffix',
  countRejected: 'Answers ?WRONG HEXCHAR COUNT to the count suffix',
  countNoData: 'Answers NO DATA to the count suffix',
  multiPidRejected: 'Answers ? to several PIDs',
  multiPidFirstOnly: 'Answers only the first of several PIDs',
  threePidsUnanswered: 'Answers nothing to three or more PIDs',
  setHeaderRejected: 'Answers ? to ATSH',
  physicalAddressUnanswered: 'No ECU answers a physically addressed request',
  slowEcu: 'NO DATA when ATST is below 200 ms',
  firstBusInitFails: 'The first bus initialisation of a connection fails',
  secondEcuFirst: 'A second ECU answers before the engine',
  secondEcuRefuses: 'A second ECU answers 7F 01 12',
  extendedAddressing: '29-bit CAN with the engine at address 01',
  j1850Bus: 'J1850, with NO DATA unless requests are 100 ms apart',
  pedalUnsupported: 'No ECU has PID 49',
  throttlePlateUnsupported: 'No ECU has PID 11',
  constantThrottlePlate: 'PID 11 stays at 80 %, as on a diesel',
} as const;

export const FAULT_DESCRIPTIONS = { ...OUTAGE_FAULTS, ...INTERMITTENT_FAULTS, ...TRAIT_FAULTS };

export type FaultName = keyof typeof FAULT_DESCRIPTIONS;
export type IntermittentFaultName = keyof typeof INTERMITTENT_FAULTS;

/** An absent fault is off. */
export type Faults = Partial<Record<FaultName, boolean>>;

export function listFaultNames(descriptions: Partial<Record<FaultName, string>>): FaultName[] {
  return Object.keys(descriptions) as FaultName[];
}
