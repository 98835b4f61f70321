const GS1_DEMONSTRATION_PREFIX = '952';

export function createEan(materialNumber) {
  const digits = `${GS1_DEMONSTRATION_PREFIX}0${materialNumber}`;
  const weightedSum = [...digits].reduce(
    (sum, digit, index) => sum + Number(digit) * (index % 2 === 0 ? 1 : 3),
    0,
  );
  return `${digits}${(10 - (weightedSum % 10)) % 10}`;
}

export function createSerial(materialNumber, unitNumber) {
  return `AQ${materialNumber}${String(unitNumber).padStart(2, '0')}`;
}
