import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import packageManifest from '../package.json';
import { LICENSE_NOTICES } from './licenses';
import { MIT_TEXT, OFL_TEXT } from './licenseTexts';

const collapseWhitespace = (text) => text.replace(/\s+/g, ' ');

function readLicense(directory) {
  const absoluteDirectory = path.join(__dirname, '..', directory);
  const fileName = readdirSync(absoluteDirectory).find((name) => /^licen[sc]e/i.test(name));
  return collapseWhitespace(readFileSync(path.join(absoluteDirectory, fileName), 'utf8'));
}

test.each(Object.keys(packageManifest.dependencies))('a notice credits %s', (packageName) => {
  const licenseText = readLicense(`node_modules/${packageName}`);
  const matchingNotices = LICENSE_NOTICES.filter(({ copyrights }) =>
    copyrights.every((copyright) => licenseText.includes(copyright)),
  );
  expect(matchingNotices).not.toEqual([]);
});

test('the MIT text is that of the project', () => {
  expect(readLicense('.')).toContain(collapseWhitespace(MIT_TEXT));
});

test('the OFL text is the whole licence of the fonts', () => {
  const [licenseBody] = readLicense('assets/fonts').match(/PREAMBLE.*\S/);
  expect(collapseWhitespace(OFL_TEXT)).toBe(licenseBody);
});
