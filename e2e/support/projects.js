export async function fetchProjects(account) {
  return (await account.api.get('/projects')).items;
}

export async function openProjectList(phone) {
  await phone.getTab('Products').click();
  await phone.getButton(/^Projects/).click();
}

export async function openProject(phone, consumerName) {
  await openProjectList(phone);
  await phone.getButton(new RegExp(`^${consumerName}`)).click();
}

/** Taps each field before typing, as a user must. */
export async function saveProjectForm(phone, textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    await phone.getField(label).click();
    await phone.getField(label).fill(text);
  }
  await phone.getButton('Save project').click();
}

export async function createProject(phone, textsByLabel) {
  await openProjectList(phone);
  await phone.getButton('New project').click();
  await saveProjectForm(phone, textsByLabel);
}

export async function addProducts(phone, codes) {
  await phone.getButton('Add products').click();
  for (const code of codes) {
    await phone.scanCode(code);
  }
  await phone.getText(`${codes.length} added`).waitFor();
  await phone.getButton('Done').click();
}
