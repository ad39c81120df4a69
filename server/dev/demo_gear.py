"""The demo organiser's gear, which keeps its labels from event to event."""

from typing import NamedTuple


class DemoItem(NamedTuple):
    name: str
    category: str
    make_model: str
    serial: str
    label_code: str
    notes: str = ""


DEMO_GEAR = [
    DemoItem("Body A", "body", "Canon EOS R6 II", "083021004417", "H6RB3VJE"),
    DemoItem("Body B", "body", "Canon EOS R6 II", "083021004592", "D8YK4TNC"),
    DemoItem("Body C", "body", "Canon EOS R7", "052032001873", "R3FV7WQA"),
    DemoItem("Body D", "body", "Canon EOS R8", "121024000958", "N5GX2JHB", "Spare body."),
    DemoItem("50mm f/1.8", "lens", "Canon RF", "1101004821", "7KQ2M9XD"),
    DemoItem("70–200mm f/2.8", "lens", "Canon RF L IS", "8720001346", "P4WN8CZT", "With hood."),
    DemoItem("24–105mm f/4", "lens", "Canon RF L IS", "9413002765", "J2TC6BMR"),
    DemoItem("15–35mm f/2.8", "lens", "Canon RF L IS", "8305000914", "V9AH5ESK"),
    DemoItem("100–400mm f/5.6–8", "lens", "Canon RF IS", "2012003378", "E4PZ8DLW"),
    DemoItem("100mm macro", "lens", "Canon RF L IS", "1420000652", "Q7SM3YFG"),
    DemoItem("Ultra-wide 14mm", "lens", "Samyang AF", "EKP19044", "T5AG2SLV"),
    DemoItem("Extender 1.4×", "lens", "Canon RF", "9902001187", "K6DU9RXP"),
    DemoItem("Speedlight 1", "flash", "Godox V1", "22D00481", "M3EZ6QHW"),
    DemoItem("Speedlight 2", "flash", "Godox V1", "22D00517", "B8JU4NRP"),
    DemoItem("LED panel", "flash", "Aputure MC", "6HM20931", "Z2VQ7KCE"),
    DemoItem("Carbon tripod", "tripod", "Gitzo Traveler", "R2104473", "X2LF7GUA"),
    DemoItem("Travel tripod", "tripod", "Peak Design", "TT058214", "G9NB4HTY"),
    DemoItem("Tall tripod", "tripod", "Manfrotto 055", "F1937206", "U4RW6PDM"),
    DemoItem("Monopod", "tripod", "Sirui P-326", "", "Y8CE3VZN"),
    DemoItem("ND filter set", "other", "NiSi V7", "", "C9TD5YKS", "3, 6 and 10 stops."),
    DemoItem("Polariser", "other", "Hoya HD 77mm", "", "F3HJ8AWQ"),
    DemoItem("Wireless remote", "other", "Canon BR-E1", "", "W7CY9FKB"),
    DemoItem("Battery pouch", "other", "Canon LP-E6NH", "", "S6XP2GUE", "Four batteries."),
    DemoItem("Rain cover", "other", "Think Tank Hydrophobia", "", "A5MK7LBV"),
]
