export async function openCertificationList(phone) {
  await phone.getTab('Program').click();
  await phone.getButton(/Certifications/).click();
}

export async function openProductLine(phone, productLine) {
  await phone.getButton(new RegExp(productLine)).click();
  await phone.getHeading(productLine).waitFor();
}
