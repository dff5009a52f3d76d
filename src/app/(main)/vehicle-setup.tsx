export { VehicleSetupScreen as default } from '../../screens/vehicle-setup/vehicle-setup-screen';
