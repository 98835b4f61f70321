/** A negative `ageDays` schedules the article, and null leaves it a draft. */
export const ARTICLES = [
  {
    ageDays: 1,
    coverName: 'thermostat',
    title: 'Calvia concealed thermostat now in brushed brass',
    summary: 'The finish that your customers ask for most, on the valve that you already know.',
    tags: ['Products'],
    body: `
      <p>Wholesalers now stock the Calvia concealed thermostat in brushed brass. It matches the Lumera basin mixer, the Pluvea overhead shower and the Orbelle flush plate, so you can fit a whole bathroom in one finish.</p>
      <h2>What you need on site</h2>
      <ul>
        <li><p><strong>Installation depth:</strong> 75 to 105 mm</p></li>
        <li><p><strong>Connections:</strong> G 3/4, hot on the left</p></li>
        <li><p><strong>Safety stop:</strong> preset to 38 °C</p></li>
      </ul>
      <table><tbody>
        <tr><th><p>Pressure</p></th><th><p>Shower</p></th><th><p>Bath</p></th></tr>
        <tr><td><p>1 bar</p></td><td><p>14 l/min</p></td><td><p>17 l/min</p></td></tr>
        <tr><td><p>3 bar</p></td><td><p>25 l/min</p></td><td><p>30 l/min</p></td></tr>
      </tbody></table>
      <blockquote><p>Leave the protective film on until the tiler has finished. Acidic grout cleaners stain brushed surfaces.</p></blockquote>
      <p>Search the app for <strong>44110300</strong> to find the drawing and the BIM model, or see the <a href="https://www.aquellia.example/calvia">whole Calvia series</a>.</p>`,
  },
  {
    ageDays: 4,
    coverName: 'cistern',
    title: 'Cistern keeps running? Four checks that find the cause',
    summary: 'Most call-outs end with a new seal, and none of them needs a tile removed.',
    tags: ['Tips'],
    body: `
      <p>Water trickling into the bowl is the most common reason to open a Muralis cistern. Every part can be reached through the opening behind the flush plate.</p>
      <h2>Check in this order</h2>
      <ol>
        <li><p><strong>Push rods.</strong> If the trickle stops when the plate comes off, they are too long.</p></li>
        <li><p><strong>Water level.</strong> If it reaches the overflow, lower the float.</p></li>
        <li><p><strong>Fill valve.</strong> If the level still rises, rinse its filter and membrane.</p></li>
        <li><p><strong>Flush valve seal.</strong> Replace it if it has blisters or scale.</p></li>
      </ol>
      <blockquote><p>Save the cistern offline before you leave. Its exploded view then opens without a signal.</p></blockquote>`,
  },
  {
    ageDays: 9,
    coverName: 'finishes',
    title: 'Win the quote with a longer warranty',
    summary: 'From Silver, you can offer what no online shop can, at no cost to your company.',
    tags: ['Business', 'Program'],
    body: `
      <p>Customers compare your price for a mixer with what they find online. A longer manufacturer’s warranty gives them a reason to buy it from you.</p>
      <h2>What your status includes</h2>
      <ul>
        <li><p><strong>Silver:</strong> one extra year, for 10 products a year</p></li>
        <li><p><strong>Gold:</strong> two extra years, for 50 products a year</p></li>
      </ul>
      <h2>How to grant it</h2>
      <p>Within 90 days of the installation, open <em>Warranty extensions</em> in the Program tab and enter the serial number. Your customer receives the certificate by e-mail.</p>`,
  },
  {
    ageDays: 16,
    coverName: 'shower',
    title: 'Overhead showers: check the flow before you sell',
    summary: 'A bucket and a stopwatch prevent the most common complaint after a renovation.',
    tags: ['Tips', 'Products'],
    body: `
      <p>A large overhead shower only feels like rain if the water heater and the drain keep up. Time how long the old shower takes to fill a 10-litre bucket at 38 °C.</p>
      <h2>Which shower fits</h2>
      <ul>
        <li><p><strong>Up to 40 seconds:</strong> Kantis 300, 15 l/min</p></li>
        <li><p><strong>Up to 50 seconds:</strong> Pluvea 260, 12 l/min</p></li>
        <li><p><strong>Longer:</strong> Pluvea hand shower, 8 l/min</p></li>
      </ul>
      <p>Unsure about an instantaneous heater? Call our service on <a href="tel:+493023125000">+49 30 23125000</a>.</p>`,
  },
  {
    ageDays: 24,
    title: 'Technical service now answers from 7:00',
    summary: 'Reach a technician before your first job of the day.',
    tags: ['Program'],
    body: `
      <p>Many of you told us that our lines opened too late. Our technicians now answer from <strong>7:00 to 17:00</strong>, Monday to Friday.</p>
      <p>Outside those hours, use <em>Contact service</em> in the app. With the product and a photo attached, we can usually name the spare part in our first reply.</p>`,
  },
  {
    ageDays: 38,
    coverName: 'ceramics',
    title: 'New customers from our website, in your area',
    summary: 'Gold companies receive the requests of homeowners who are looking for an installer.',
    tags: ['Business'],
    body: `
      <p>Homeowners who choose a product on our website can ask for an installer. We offer each request to the Gold companies in their postcode area.</p>
      <h2>The first to accept gets the job</h2>
      <p>An offer is open for 72 hours. Once you accept, you alone see the contact details. Call the same day if you can, while the customer’s plans are fresh.</p>`,
  },
  {
    ageDays: -6,
    coverName: 'kitchen',
    title: 'Arvena brings brushed brass to the kitchen',
    summary: 'A spout that swivels all the way round, for the standard 35 mm tap hole.',
    tags: ['Products'],
    body: '<p>The Arvena kitchen mixer can now be ordered in brushed brass. It takes the same 28 mm cartridge as the chrome model, so the spare parts in your van still fit.</p>',
  },
  {
    ageDays: null,
    title: 'Meet us at the spring trade fairs',
    tags: ['Business'],
    body: '<p>Bring your team and try the new thermostats on our working wall. Dates and stand numbers follow.</p>',
  },
];
