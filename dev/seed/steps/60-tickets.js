import { createFormData } from '../../stack/apiClient.js';
import { createEan } from '../catalog/identifiers.js';
import { getVisibleSolids } from '../catalog/models/components.js';
import { PRODUCTS } from '../catalog/products.js';
import { renderIllustration } from '../catalog/rendering/illustration.js';

/** `replies` alternate between staff and the author, and start with staff. */
const TICKETS = [
  {
    loginKey: 'goldOwner',
    fields: {
      topic: 'program',
      text: 'Do the points of my employees count towards our status, or only my own?',
    },
    replies: ['They all count. Every scan, quiz and training of your team goes to one balance.'],
    isClosed: true,
  },
  {
    loginKey: 'silverOwner',
    fields: {
      topic: 'warranty',
      materialNumber: '41110200',
      text: 'The black coating is flaking at the lever after eight months. Is that covered?',
    },
    hasPhoto: true,
    replies: [
      'That should not happen. Which cleaner does your customer use?',
      'Only water and a soft cloth, she says. I am back there on Thursday.',
    ],
  },
  {
    loginKey: 'employee',
    fields: {
      topic: 'installation',
      materialNumber: '45010000',
      text: 'The stud wall is 10 mm shallower than the frame needs. Is there a shorter flush bend?',
    },
  },
  {
    loginKey: 'goldOwner',
    fields: {
      topic: 'product',
      scannedCode: createEan('99999999'),
      text: 'The wholesaler sent a box whose code the app does not know. Which model is it?',
    },
  },
  {
    loginKey: 'goldOwner',
    fields: {
      topic: 'sparePart',
      materialNumber: '41010100',
      text: 'The mixer still drips from the spout after I cleaned the cartridge. Which part do I need?',
    },
    hasPhoto: true,
    replies: [
      'Hello Mr Vogel, the ceramic discs are probably scored. Replace the whole cartridge, which you find under Spare parts, and flush both supply lines first.',
    ],
  },
  {
    loginKey: 'germanEmployee',
    fields: {
      topic: 'installation',
      materialNumber: '44010100',
      text: 'Das Thermostat liefert nach dem Einbau nur ganz heißes oder ganz kaltes Wasser.',
    },
    hasPhoto: true,
    replies: [
      'Guten Tag Frau Schäfer, das deutet auf vertauschte Anschlüsse hin. Bitte prüfen Sie, ob Warmwasser links ankommt.',
    ],
  },
];

async function renderPhoto(materialNumber) {
  const { design, finish } = PRODUCTS.find((product) => product.materialNumber === materialNumber);
  const scene = { solids: getVisibleSolids(design.model), camera: design.model.camera, finish };
  return new File([await renderIllustration(scene, [900, 900])], 'photo.jpg');
}

async function seedTicket(author, administrator, { fields, hasPhoto, replies = [], isClosed }) {
  const photos = hasPhoto ? [await renderPhoto(fields.materialNumber)] : [];
  const { id } = await author.api.post('/tickets', createFormData({ ...fields, photos }));
  for (const [index, text] of replies.entries()) {
    if (index % 2 === 0) {
      await administrator.api.post(`/admin/tickets/${id}/messages`, { text });
    } else {
      await author.api.post(`/tickets/${id}/messages`, createFormData({ text }));
    }
  }
  if (isClosed) {
    await administrator.api.patch(`/admin/tickets/${id}`, { status: 'closed' });
    await author.api.post(`/notifications/read-all?subjectId=${id}`);
  }
}

export async function seedStep(backend, accounts) {
  for (const ticket of TICKETS) {
    await seedTicket(accounts[ticket.loginKey], accounts.administrator, ticket);
  }
}
