import type { HazardControl } from './body';

export interface StarterTopic {
  label: string;
  topic: string;
  place: string;
  notes: string;
  hazards: HazardControl[];
}

/** Starting points that the leader edits. They do not replace the rig's own procedures. */
export const STARTER_TOPICS: readonly StarterTopic[] = [
  {
    label: 'Pre-tour',
    topic: 'Pre-tour meeting',
    place: 'Doghouse',
    notes:
      'Cover hole depth, mud weight, back pressure and its limit, and open permits. Anyone may stop the job.',
    hazards: [
      { hazard: 'Handover misses a change', control: 'Read back setpoint, limits and line-up' },
      { hazard: 'Returns are under pressure', control: 'Walk the lines; stay out of barriered areas' },
      { hazard: 'Lost contact with the MPD cabin', control: 'Radio check; agree a backup channel' },
      { hazard: 'New or tired hands', control: 'Pair with a mentor; show the muster point' },
    ],
  },
  {
    label: 'Connections',
    topic: 'Making connections with back pressure',
    place: 'Rig floor',
    notes: 'The driller calls each pump step and the MPD operator confirms it before the next.',
    hazards: [
      { hazard: 'Bottomhole pressure falls as pumps stop', control: 'Follow the ramp schedule step by step' },
      { hazard: 'Trapped pressure in the string', control: 'Bleed off; confirm 0 psi and floats holding' },
      { hazard: 'Influx mistaken for flow-back', control: 'Compare returns with earlier connections' },
      { hazard: 'Pinch points at tongs and slips', control: 'Use the handles; keep out of the swing' },
    ],
  },
  {
    label: 'RCD element',
    topic: 'Changing the RCD element',
    place: 'Rig floor',
    notes: 'Agree how back pressure is held below the annular, and who watches it during the change.',
    hazards: [
      {
        hazard: 'Trapped pressure below the element',
        control: 'Close the annular, bleed off, confirm 0 psi',
      },
      { hazard: 'Suspended load over the rotary table', control: 'Tag lines; nobody under the load' },
      { hazard: 'Open rotary and slippery floor', control: 'Barrier the opening; wash down first' },
      { hazard: 'New element leaks', control: 'Confirm latch, test, equalize before opening' },
    ],
  },
  {
    label: 'Well control',
    topic: 'Well control during MPD',
    place: 'Doghouse',
    notes: "Go through this section's influx limits, and who hands the well over to the rig's BOP and when.",
    hazards: [
      { hazard: 'Influx goes unnoticed', control: 'Call out any gain in flow or pits at once' },
      { hazard: 'Influx beyond the MPD limits', control: 'Space out and shut in on the BOP' },
      { hazard: 'Back pressure breaks down the shoe', control: 'Post the maximum; check the relief setting' },
      { hazard: 'Gas at surface', control: 'Line up the mud-gas separator; stop hot work' },
    ],
  },
  {
    label: 'H2S',
    topic: 'H2S readiness',
    place: 'Muster point',
    notes: "Note today's wind direction, both muster points and the alarm tones. Smell is no warning.",
    hazards: [
      { hazard: 'H2S at shakers, choke or separator', control: 'Wear a bump-tested monitor; work in pairs' },
      { hazard: 'Gas collects in the cellar and pits', control: 'Test the air; enter only under a permit' },
      { hazard: 'Alarm sounds', control: 'Mask up; move crosswind, then upwind, to muster' },
      { hazard: 'Rescuer is overcome', control: 'No rescue without breathing apparatus and backup' },
    ],
  },
];
