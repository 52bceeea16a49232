import { addDays, getWeekday, type PlainDate } from 'src/utils/plainDate';

function getSaturday(date: PlainDate): PlainDate {
  return addDays(date, -((getWeekday(date) + 1) % 7));
}

/** The lines of each template: the header, and an example of the formats that it takes. */
export const TEMPLATES = {
  board: {
    fileName: 'board.csv',
    getLines: () => [
      'terminal,ship,job_code,headcount,start_time,hours,ot_hours,note',
      'Husky,Example Ship,LASH,20,8 AM,,,Three cranes',
      'PCT,,STRAD,7,7 AM,8,2,Rail',
    ],
  },
  spins: {
    fileName: 'spins.csv',
    getLines: (today) => [
      `Week of ${getSaturday(today)}`,
      'work_number,class,sat,sun,mon,tue,wed,thu,fri',
      '0000001,B,112,48,,275,9,160,83',
    ],
  },
  liftList: {
    fileName: 'lift-list.csv',
    getLines: () => ['work_number,last_name,class,status', '0000001,Example,B,Lifted'],
  },
  clerkEarnings: {
    fileName: 'clerk-earnings.csv',
    getLines: (today) => [
      'work_number,period_start,hours,earnings',
      `0000001,${addDays(getSaturday(today), -7)},42.5,2650.75`,
    ],
  },
  shipSchedule: {
    fileName: 'ship-schedule.csv',
    getLines: (today) => [
      'Harbor,Terminal,Vessel Name,Voyage,Shipline,Vessel Type,ETA,ETD,Status',
      `Tacoma,Husky,Example Ship,001E,,Container,${addDays(today, 2)} 05:00,${addDays(today, 4)} 17:00,`,
    ],
  },
  tides: {
    fileName: 'tides.csv',
    getLines: (today) => [
      'Date Time,Prediction,Type',
      `${addDays(today, 2)} 16:05,11.2,H`,
      `${addDays(today, 2)} 23:41,-2.8,L`,
    ],
  },
  transcript: {
    fileName: 'transcript.vtt',
    getLines: () => [
      'WEBVTT',
      '',
      '00:00.000 --> 00:04.000',
      'This is the first line of the tape.',
      '',
      '00:04.000 --> 00:09.000',
      'This is the second line.',
    ],
  },
} satisfies Record<string, { fileName: string; getLines: (today: PlainDate) => string[] }>;

export type TemplateName = keyof typeof TEMPLATES;
