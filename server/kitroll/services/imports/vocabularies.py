"""Column names of hand-made lists and of ticketing, form and inventory exports."""

from kitroll.services.imports.headers import Vocabulary

ATTENDEE_VOCABULARY = Vocabulary(
    {
        "full_name": (
            "full name, first and last name, first name and last name, name and surname, name,"
            "names, attendee, attendees, participant, participants, guest, guests, student,"
            "students, person, people, photographer, ticket holder, display name, client, customer,"
            "vor- und nachname, teilnehmer, nom complet, nom, nombre completo, naam, namn, navn,"
            "姓名, 氏名, 名前"
        ),
        "first_name": (
            "first name, first names, given name, given names, forename, first, fname, vorname,"
            "prénom, nombre, nome, voornaam, förnamn, fornavn, name (first)"
        ),
        "middle_name": "middle name, tussenvoegsel",
        "last_name": (
            "last name, surname, family name, last, lname, nachname, familienname, nom de famille,"
            "apellido, apellidos, cognome, sobrenome, achternaam, efternamn, etternavn, name (last)"
        ),
        "contact": "contact, contact details, contact info, contact information, kontakt",
        "email": (
            "email, email address, mail, emails, e-mail-adresse, adresse e-mail, courriel, correo,"
            "correo electrónico, e-mailadres, e-post"
        ),
        "phone": (
            "mobile, mobile number, mobile no, mobile phone, mobile phone number, cell, cell phone,"
            "cell number, phone, phone number, phone no, telephone, telephone number, tel, tel no,"
            "contact number, contact no, whatsapp, whatsapp number, handy, mobil, telefon,"
            "telefonnummer, teléfono, telefoon"
        ),
        "status": "status, approval status, rsvp, rsvp status, registration status, attending",
        "cancelled": "cancelled, canceled, refunded, voided",
    },
    subject_qualifiers="attendee participant guest student invitee registrant",
    secondary_qualifiers=(
        "buyer purchaser customer client billing order booking contact member primary preferred"
        " home work"
    ),
)

ITEM_VOCABULARY = Vocabulary(
    {
        "name": (
            "name, title, item, items, gear, equipment, asset, product, bezeichnung, artikel,"
            "gerät, nom, nombre, nome, naam"
        ),
        "description": "description, beschreibung, descripción",
        "category": (
            "category, category name, categories, type, kind, tags, labels, label, kategorie, typ,"
            "catégorie, categoría, tipo"
        ),
        "make_model": "brand and model, make and model, manufacturer and model, marke und modell",
        "make": "brand, brand name, make, manufacturer, maker, marke, hersteller, marque, marca",
        "model": "model, model name, model number, model no, modell, modèle, modelo",
        "serial": (
            "serial number, serial, serial no, serial nr, serial num, serial numbers, s/n,"
            "seriennummer, serien-nr, numéro de série, número de serie, serienummer"
        ),
        "notes": "notes, note, comments, comment, remarks, notizen, bemerkung, notas",
        "quantity": "quantity, qty, anzahl, menge, quantité, cantidad",
        "label_code": "label code",
        "status": "status",
        "archived": "archived, retired",
    },
    subject_qualifiers="item asset gear equipment",
    secondary_qualifiers="product device",
)
