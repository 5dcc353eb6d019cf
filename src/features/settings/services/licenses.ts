import { i18n } from "../../../core/i18n";
import licenseIndex from "../generated/licenses.json";

export interface LicenseEntry {
  name: string;
  /** An SPDX expression, or the license's name where it has none. */
  license: string;
  /** Where the source is published. */
  url: string;
  paragraphs: string[];
}

/** Listed first, under these names. FFmpeg's license asks for a prominent notice. */
const LEADING_NAMES_BY_PACKAGE: Partial<Record<string, string>> = {
  FFmpeg: "FFmpeg",
  "@expo-google-fonts/figtree": "Figtree",
  "@expo-google-fonts/literata": "Literata",
};

type IndexedPackage = (typeof licenseIndex.packages)[number];

function isLeadingPackage({ name }: IndexedPackage): boolean {
  return name in LEADING_NAMES_BY_PACKAGE;
}

function buildEntry({
  name,
  license,
  url,
  paragraphIndexes,
}: IndexedPackage): LicenseEntry {
  const notice =
    name === "FFmpeg"
      ? i18n.t("settings:licenses.ffmpegNotice", { returnObjects: true })
      : [];
  return {
    name: LEADING_NAMES_BY_PACKAGE[name] ?? name,
    license,
    url,
    paragraphs: [
      ...notice,
      ...paragraphIndexes.map((index) => licenseIndex.paragraphs[index]),
    ],
  };
}

export function listLicenses(): LicenseEntry[] {
  const { packages } = licenseIndex;
  return [
    ...packages.filter(isLeadingPackage),
    ...packages.filter((entry) => !isLeadingPackage(entry)),
  ].map(buildEntry);
}
