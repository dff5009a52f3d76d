export { SafetyScreen as default } from '../../screens/safety/safety-screen';
