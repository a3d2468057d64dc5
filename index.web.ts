import './dev/preview';
