export function formatTemperature(celsius) {
  return `${celsius.toFixed(1)} °C`;
}
