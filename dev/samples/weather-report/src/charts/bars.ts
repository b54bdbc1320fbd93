import {readings} from '../readings';
import {formatTemperature} from '../format.js';

const DAYS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];

readings.Lisbon.forEach((value, index) => {
  console.log(DAYS[index], '█'.repeat(value), formatTemperature(value));
});
