"""Converts the providers' free-form fields."""

import re

from bs4 import BeautifulSoup

PARAGRAPH_TAGS = ["p", "div", "ul", "ol", "blockquote", "h1", "h2", "h3", "h4"]
CLOCK_DURATION = re.compile(r"(?:(\d{1,3}):)?(\d{1,4}):(\d{1,2})")
SECONDS_DURATION = re.compile(r"\d{1,6}(\.\d+)?")


def convert_html_to_text(html: str) -> str:
    """Return plain text that keeps line breaks, with one blank line between paragraphs."""
    lines = (" ".join(line.split()) for line in _remove_markup(html).splitlines())
    return re.sub(r"\n{3,}", "\n\n", "\n".join(lines)).strip()


def convert_html_to_line(html: str) -> str:
    return " ".join(convert_html_to_text(html).split())


def parse_duration_sec(text: str) -> int | None:
    """Parse `1171.96`, `19:32` or `1:02:03`. Zero and any other form mean unknown."""
    if match := CLOCK_DURATION.fullmatch(text):
        hours, minutes, seconds = map(int, match.groups("0"))
        return (hours * 3600 + minutes * 60 + seconds) or None
    return (round(float(text)) or None) if SECONDS_DURATION.fullmatch(text) else None


def _remove_markup(html: str) -> str:
    if "<" not in html and "&" not in html:
        return html
    document = BeautifulSoup(f"<div>{html}</div>", "html.parser")
    for tag in document.find_all(["br", "li"]):
        tag.insert_before("\n")
    for tag in document.find_all(PARAGRAPH_TAGS):
        tag.insert_before("\n\n")
        tag.insert_after("\n\n")
    return document.get_text()
