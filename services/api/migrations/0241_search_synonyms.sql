-- Up Migration

-- Each row is a group of words and phrases that find each other.
CREATE TABLE search_synonyms (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  words text[] NOT NULL CHECK (cardinality(words) >= 2)
);

CREATE FUNCTION renew_index_version() RETURNS trigger
LANGUAGE plpgsql SET search_path FROM CURRENT AS $$
BEGIN
  UPDATE search_versions SET index_version = DEFAULT;
  RETURN NULL;
END $$;

CREATE TRIGGER renew_index_version AFTER INSERT OR UPDATE OR DELETE ON search_synonyms
  EXECUTE FUNCTION renew_index_version();

-- Holds no user, and only the day, so that no row can be traced to a request.
CREATE TABLE missed_searches (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  query text NOT NULL UNIQUE,
  product_search_count integer NOT NULL,
  spare_part_search_count integer NOT NULL,
  last_searched_on date NOT NULL
);

-- A compound of listed words, such as Duscharmatur, needs no entry: the search splits it.
INSERT INTO search_synonyms (words)
SELECT string_to_array(line, ', ') FROM string_to_table($$
Armatur, Batterie, Mischer, Mischbatterie, Wasserhahn, Hahn, tap, faucet, mixer
Einhand, Einhebel, Eingriff, single lever, single handle, EH
Zweigriff, Zweihand, two handle, dual handle
Einloch, 1-Loch, single hole, one hole, monobloc
Zweiloch, 2-Loch, two hole, 2 hole
Dreiloch, 3-Loch, three hole, 3 hole
Vierloch, 4-Loch, four hole, 4 hole
Thermostat, thermostatic, THM
Thermoelement, Dehnstoffelement, Regeleinheit, Temperaturfühler, Thermostatkartusche, wax element, thermostatic element, thermostatic cartridge
Standventil, Standhahn, Kaltwasserhahn, pillar tap
Auslaufventil, Zapfhahn, Zapfventil, bib tap, bibcock
Selbstschluss, self closing, non concussive
Infrarot, berührungslos, Sensor, infrared, touchless, IR
Elektronik, elektronisch, electronic, Platine, circuit board
Niederdruck, drucklos, low pressure, ND
Waschtisch, Waschbecken, Lavabo, basin, washbasin, lavatory, WT
Spültisch, Spüle, Spülbecken, Küche, sink, kitchen
Wanne, Badewanne, bath, bathtub
Dusche, Brause, shower
Bidet, Sitzwaschbecken
Bad, Badezimmer, bathroom
WC, Toilette, Klo, Klosett, toilet, loo
Urinal, Pissoir
Dusch-WC, Washlet, shower toilet
Sitz, Brille, seat
Absenkautomatik, Softclose, soft close, slow close
Scharnier, hinge
Puffer, Dämpfer, buffer, bumper, damper
spülrandlos, randlos, rimless
Spülkasten, Wasserkasten, cistern, toilet tank, flush tank
Spülung, flush, flushing
Druckspüler, flushometer, pressure flush valve
Füllventil, Schwimmerventil, Einlaufventil, Zulaufventil, fill valve, filling valve, float valve, inlet valve, ballcock
Ablaufventil, Spülventil, Heberglocke, Spülglocke, flush valve, discharge valve, outlet valve, drop valve
Schwimmer, float
Betätigungsplatte, Drückerplatte, Abdeckplatte, Spültaste, flush plate, actuator plate, push plate
Betätigung, Auslösung, actuation, actuator
Zweimengen, 2-Mengen, dual flush
Taste, Knopf, Drücker, button, knob, push button
Kartusche, Patrone, cartridge
Oberteil, Ventileinsatz, Innenoberteil, headpart, head part, headwork, valve insert
Keramik, keramisch, ceramic
Spindel, spindle, stem
Griff, Hebel, Knebel, handle, lever
Handrad, handwheel
Strahlregler, Perlator, Mousseur, Luftsprudler, Mischdüse, Strahlformer, aerator, flow straightener
Durchflussbegrenzer, Mengenbegrenzer, Durchflusskonstanthalter, Drossel, flow limiter, flow restrictor
Begrenzer, limiter, restrictor
Anschlag, stop
Auslauf, Ausguss, spout
schwenkbar, Schwenk, swivel
ausziehbar, herausziehbar, Auszug, pull out, extractable
Umsteller, Umstellung, Umschalter, Umschaltung, diverter
Rosette, Blende, escutcheon, cover plate
Kappe, Haube, cap
Abdeckung, Deckel, cover, lid
Hülse, Buchse, sleeve, bush, bushing
Dichtung, Dichtring, O-Ring, Gummi, seal, sealing, gasket, washer
Scheibe, washer, disc
Manschette, collar, cuff
Membran, diaphragm
Satz, Set, Garnitur, kit
Ventil, valve
Eckventil, Eckhahn, angle valve, angle stop
Absperrventil, Absperrung, Absperrhahn, stop valve, stopcock, shut off valve, isolating valve
Rückflussverhinderer, Rückschlagventil, RV, check valve, non return valve, backflow preventer
Magnetventil, solenoid, solenoid valve
Sicherheitsventil, Überdruckventil, safety valve, relief valve
Druckminderer, Druckregler, pressure reducer, pressure regulator, pressure reducing valve
Kugelhahn, ball valve
Belüfter, Rohrunterbrecher, vacuum breaker, air admittance valve
Sieb, Schmutzfänger, Filter, strainer
Siphon, Sifon, Geruchverschluss, Geruchsverschluss, Traps, bottle trap
Ablauf, Abfluss, waste, drain
Ablaufgarnitur, Exzentergarnitur, pop up waste, waste set
Exzenter, Excenter, eccentric, pop up
Zugstange, Hubstange, Exzenterstange, pop up rod, lift rod, pull rod
Stopfen, Stöpsel, plug, stopper
Überlauf, overflow
Zulauf, Einlauf, inlet, supply
Rinne, channel
Rost, Gitter, grate, grating, grid
Schlauch, hose
Anschlussschlauch, Flexschlauch, Panzerschlauch, Druckschlauch, connection hose, flexible hose, flexi, tap tail
Handbrause, Brausekopf, Duschkopf, hand shower, handset, shower head
Kopfbrause, Regendusche, Regenbrause, Tellerbrause, Duschkopf, head shower, overhead shower, rain shower, shower head
Seitenbrause, Körperdüse, side shower, body jet, body spray
Stange, rail, rod
Gleiter, Gleitelement, Schieber, slider, glider
Halter, Halterung, Konsole, holder, bracket
Wandanschlussbogen, Schlauchanschluss, wall union, wall outlet, outlet elbow
Strahl, spray, jet
Düse, nozzle
Rohr, pipe, tube
Bogen, Winkel, Knie, bend, elbow
Anschluss, Verbindung, Verbinder, connection, connector
S-Anschluss, Exzenteranschluss, S-union, offset connector
Verschraubung, Kupplung, union, coupling
Muffe, socket
Nippel, Stutzen, nipple, spigot
Adapter, Übergang, adaptor
Reduzierung, Reduzierstück, reducer
T-Stück, tee, T-piece
Verlängerung, extension
Gewinde, thread, threaded
Mutter, nut
Überwurfmutter, Überwurf, union nut, coupling nut
Schraube, Bolzen, screw, bolt
Gewindestift, Madenschraube, grub screw, set screw
Stift, pin
Feder, spring
Klammer, Klemme, Schelle, clip, clamp
Sicherungsring, Sprengring, Seegerring, circlip, retaining ring
Flansch, flange
Befestigung, Montage, fixing, fastening, mounting
Dübel, wall plug, anchor
Schlüssel, Werkzeug, spanner, wrench, key, tool
Inbus, Innensechskant, Allen, hex
Fett, Schmiermittel, grease, lubricant
Gehäuse, Körper, housing, body
Einbaukörper, Grundkörper, Rohbauset, Unterputzkörper, rough in, concealed body
Fertigmontageset, Fertigset, Farbset, Sichtteil, trim, trim set
Unterputz, UP, concealed, built in
Aufputz, AP, exposed, surface mounted
Vorwandelement, Installationselement, Montageelement, Installationssystem, installation frame
Rahmen, Gestell, frame
Platte, plate
Einsatz, insert
Gewicht, weight
Kugel, ball
Gelenk, joint
Kette, chain
Wand, wall
Decke, ceiling
Boden, floor
freistehend, bodenstehend, freestanding, floor standing
Schallschutz, Schalldämmung, sound insulation
Netzteil, Trafo, Transformator, Netzgerät, Spannungsversorgung, power supply, transformer
Akku, battery
Kabel, cable
Fernbedienung, remote, remote control
Steuerung, Regler, control, controller, regulator
Temperatur, temperature
Druck, pressure
Wasser, water
warm, heiß, hot
kalt, cold
Boiler, Speicher, water heater
Seife, soap
Spender, dispenser
Schale, dish, tray
Ablage, Regal, shelf
Korb, basket
Handtuch, Badetuch, towel
Haken, hook
Papier, Rolle, paper, roll
Papierhalter, Klopapierhalter, Toilettenpapierhalter, Rollenhalter, toilet paper holder, toilet roll holder
Bürste, brush
Spiegel, mirror
Glas, Becher, glass, tumbler
Haltegriff, Wannengriff, Stützgriff, grab bar, grab rail, grip bar
Chrom, verchromt, chrome, chromed
Edelstahl, Inox, stainless, stainless steel
Messing, brass
Kupfer, copper
Kunststoff, Plastik, plastic
Metall, metal
schwarz, black
weiß, white
grau, grey, gray
rot, red
blau, blue
matt, matte
gebürstet, brushed
poliert, glänzend, polished
rund, round
eckig, quadratisch, square
links, left
rechts, right
$$, E'\n') AS line
WHERE line <> '';
