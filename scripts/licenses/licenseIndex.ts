import type { PackageLicense } from "./packageLicenses";

interface LicenseIndex {
  packages: (Omit<PackageLicense, "text"> & { paragraphIndexes: number[] })[];
  paragraphs: string[];
}

/** Joins hard-wrapped lines, so that the text reflows on a phone and equal paragraphs match. */
function splitParagraphs(text: string): string[] {
  return text
    .replace(/^[-=*]{3,}\s*$/gm, "")
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, " ").trim())
    .filter((paragraph) => paragraph !== "");
}

/** Stores each distinct paragraph once, because most licenses differ only in their copyright line. */
export function buildLicenseIndex(licenses: PackageLicense[]): LicenseIndex {
  const paragraphs = [
    ...new Set(licenses.flatMap(({ text }) => splitParagraphs(text))),
  ];
  const packages = licenses.map(({ text, ...fields }) => ({
    ...fields,
    paragraphIndexes: splitParagraphs(text).map((paragraph) =>
      paragraphs.indexOf(paragraph),
    ),
  }));
  return { packages, paragraphs };
}
