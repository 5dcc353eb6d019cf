import { listLicenses } from "../../../../src/features/settings/services/licenses";

test("every entry has the text of its license", () => {
  expect(
    listLicenses().filter(({ paragraphs }) => paragraphs.length === 0),
  ).toEqual([]);
});

test("FFmpeg comes first, with copies of the LGPL and of the GPL that it extends", () => {
  expect(listLicenses()[0]).toMatchObject({
    name: "FFmpeg",
    paragraphs: expect.arrayContaining([
      expect.stringMatching(/^GNU LESSER GENERAL PUBLIC LICENSE Version 3/),
      expect.stringMatching(/^GNU GENERAL PUBLIC LICENSE Version 3/),
    ]),
  });
});
