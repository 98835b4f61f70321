export function formatAddress({ street, postcode, city, country }) {
  return `${street}, ${postcode} ${city}, ${country}`;
}
