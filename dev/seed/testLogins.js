export const MANUFACTURER_NAME = 'Aquellia Sanitär GmbH';

export const ADMINISTRATOR_LOGIN = { email: 'admin@aquellia.example', name: 'Katrin Albers' };

/** An owner has a `company`. An employee has the key of the login that invited them. */
export const TEST_LOGINS = {
  bronzeOwner: {
    description: 'Owner, Bronze, new company',
    email: 'bronze@installer.example',
    name: 'Mia Lorenz',
    company: {
      name: 'Lorenz Bad & Wärme',
      street: 'Lindenallee 4',
      postcode: '04109',
      city: 'Leipzig',
      country: 'DE',
      phone: '030 23125101',
    },
  },
  nearSilverOwner: {
    description: 'Owner, 990 points',
    email: '990@installer.example',
    name: 'Deniz Aksoy',
    company: {
      name: 'Aksoy Installationen',
      street: 'Hafenweg 21',
      postcode: '20457',
      city: 'Hamburg',
      country: 'DE',
      phone: '040 66969102',
    },
  },
  silverOwner: {
    description: 'Owner, Silver',
    email: 'silver@installer.example',
    name: 'Jana Berger',
    company: {
      name: 'Berger Haustechnik GmbH',
      street: 'Werkstraße 12',
      postcode: '80339',
      city: 'München',
      country: 'DE',
      phone: '089 99998103',
    },
  },
  goldOwner: {
    description: 'Owner, Gold',
    email: 'gold@installer.example',
    name: 'Markus Vogel',
    company: {
      name: 'Vogel Sanitär & Heizung',
      street: 'Uferstraße 8',
      postcode: '10115',
      city: 'Berlin',
      country: 'DE',
      phone: '030 23125104',
    },
  },
  secondGoldOwner: {
    description: 'Owner, Gold, same area',
    email: 'gold2@installer.example',
    name: 'Ewa Nowak',
    company: {
      name: 'Nowak Badwerk',
      street: 'Am Wasserturm 3',
      postcode: '10405',
      city: 'Berlin',
      country: 'DE',
      phone: '030 23125105',
    },
  },
  employee: {
    description: 'Employee of the Gold company',
    email: 'employee@installer.example',
    name: 'Tim Roth',
    invitedBy: 'goldOwner',
  },
  germanEmployee: {
    description: 'Employee, in German',
    email: 'deutsch@installer.example',
    name: 'Lea Schäfer',
    language: 'de',
    invitedBy: 'goldOwner',
  },
};
