export { PatientList } from './components/PatientList';
export { PatientPickerScreen } from './screens/PatientPickerScreen';
