import { fillFields, openTab, signIn, tapButton } from './app';
import { createMember } from './server';

/** Signs in as a new member and opens the tool with this name from More. */
export async function openAiTool(page, toolName, memberOptions = {}) {
  const member = await createMember(memberOptions);
  await signIn(page, member);
  await openTab(page, 'More');
  await tapButton(page, toolName);
  return member;
}

/** Fills the counterfeit form with a Gold Eagle that has the right weight and diameter but is too thick. */
export async function fillThickEagle(page) {
  await fillFields(page, { 'Sold as': 'gold eagle' });
  await tapButton(page, /American Gold Eagle 1 oz/);
  await fillFields(page, { 'Weight (g)': '33.91', 'Diameter (mm)': '32.7', 'Thickness (mm)': '4.9' });
}
