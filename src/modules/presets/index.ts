export { PresetsSheet } from './components/PresetsSheet';
export { SavePresetSheet } from './components/SavePresetSheet';
