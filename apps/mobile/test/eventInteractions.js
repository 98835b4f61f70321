import { pressButton, pressTab } from './interactions';

export async function openEventList() {
  await pressTab('Program');
  await pressButton(/^Trainings & events/);
}

export async function openEvent({ title }) {
  await openEventList();
  await pressButton(new RegExp(title));
}

export async function openBookingList() {
  await pressTab('Program');
  await pressButton(/^My bookings/);
}
