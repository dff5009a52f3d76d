import type { ProfileValues } from './vehicle';

export type Drivetrain = Pick<
  ProfileValues,
  'finalDrive' | 'secondFinalDrive' | 'secondFinalDriveFromGear' | 'tyreCircumferenceMm'
>;

/** Returns the rpm per km/h of an entered gear, or null while a value is missing. */
export function computeRpmPerKmh(
  drivetrain: Drivetrain,
  gear: number,
  transmissionRatio: number | null,
): number | null {
  const { tyreCircumferenceMm, secondFinalDriveFromGear } = drivetrain;
  const usesSecondFinalDrive =
    secondFinalDriveFromGear !== null && gear >= secondFinalDriveFromGear;
  const finalDrive = usesSecondFinalDrive ? drivetrain.secondFinalDrive : drivetrain.finalDrive;
  if (transmissionRatio === null || finalDrive === null || tyreCircumferenceMm === null) {
    return null;
  }
  // 1 km/h is 1000/60 metres a minute; dividing by the circumference gives wheel turns a minute.
  return ((1000 / 60) * transmissionRatio * finalDrive) / (tyreCircumferenceMm / 1000);
}
