export { PatientList } from './components/PatientList';
