// The network's starting program. Targets and loads are estimates for a coach to review. Past
// quarters are judged by them, so they change only through import-program, and never here.
// The words name no target, pace or load: the app works those out in the member's unit.

export const NETWORK_PROGRAM = {
  skierg: {
    description:
      'Cover as many meters as you can in one minute. It tests how much power your legs, trunk and arms can keep up together.',
    standards: [
      'Start with the flywheel still and the monitor set to a one-minute countdown.',
      'Hold both handles, and keep both feet on the floor or platform between pulls.',
      'Use any damper setting, and keep it the same each quarter.',
      'Your score is the distance on the monitor when the minute ends.',
    ],
    divisions: {
      athlete: {
        targetValue: 220,
        recommendedLoadKg: null,
        body: 'Set the damper near 4. Stand tall, then hinge at the hips and bring the handles down past your thighs. Find a rhythm that you can hold to the end.',
        scalingNotes:
          'Sit on a box if standing is hard on your knees or back. Shorten the reach if a shoulder pinches overhead.',
      },
      pro: {
        targetValue: 270,
        recommendedLoadKg: null,
        body: 'Set the damper from 5 to 7. Open with three short, hard pulls, then lengthen the stroke and let your body weight drive the handles.',
        scalingNotes:
          'If your pace fades before 40 seconds, lower the damper a step and start a little slower.',
      },
      elite: {
        targetValue: 320,
        recommendedLoadKg: null,
        body: 'Warm up with a few ten-second sprints. Reach full pace within five pulls, keep the rate high, and stay long through the last 15 seconds.',
        scalingNotes: 'Lighter athletes often go further with a lower damper and a faster stroke.',
      },
    },
  },
  floor_press: {
    description:
      'Lie on your back and press two dumbbells for as many reps as you can in one minute. The floor limits the depth, which is kind to the shoulders.',
    standards: [
      'Start with both arms straight and the dumbbells over your chest.',
      'Lower until both upper arms touch the floor, with no bounce.',
      'A rep counts when both elbows are straight again.',
      'Your hips and shoulders stay on the floor. You may rest at any time.',
    ],
    divisions: {
      athlete: {
        targetValue: 25,
        recommendedLoadKg: 10,
        body: 'Bend your knees and plant your feet. Keep your wrists over your elbows, about 45 degrees from your ribs. Move at an even pace, and take one short rest if you need it.',
        scalingNotes:
          'Choose a weight that you can press for half a minute without stopping. Turn your palms inward if a shoulder complains.',
      },
      pro: {
        targetValue: 30,
        recommendedLoadKg: 15,
        body: 'Pull your shoulder blades into the floor and breathe out on each press. Plan a long set and a shorter one, and stop each one before a rep grinds.',
        scalingNotes: 'Go down one dumbbell size if your lockout fails in the first half-minute.',
      },
      elite: {
        targetValue: 35,
        recommendedLoadKg: 22.5,
        body: 'Have a partner hand you the dumbbells and take them at the end. Touch lightly, press at once, and leave your first pause as late as you can.',
        scalingNotes: 'Use the Pro Athlete load if one arm lags or your hips lift.',
      },
    },
  },
  deadlift: {
    description:
      'Lift a barbell from the floor to standing for as many reps as you can in one minute. The load is light on purpose: the test is holding good form at speed.',
    standards: [
      'Start with the plates on the floor and your hands outside your knees.',
      'A rep counts when your hips and knees are straight, with your shoulders over or behind the bar.',
      'Both sides touch the floor between reps. Do not bounce or drop the bar.',
      'Stop and reset if your back rounds. Stop the test if you feel sharp pain.',
    ],
    divisions: {
      athlete: {
        targetValue: 30,
        recommendedLoadKg: 30,
        body: 'Stand with the bar over the middle of your feet. Brace, push the floor away, and keep the bar against your legs. Use full-size light plates so that it starts at mid-shin.',
        scalingNotes:
          'Raise the bar on blocks, or lift a kettlebell, if you cannot reach it with a flat back.',
      },
      pro: {
        targetValue: 40,
        recommendedLoadKg: 45,
        body: 'Touch and go, sending your hips back before your knees bend. Breathe at the top. Settle into a rhythm early, and hold it.',
        scalingNotes:
          'Keep the load under half of your best single lift. Take a plate off each side if your back rounds in practice.',
      },
      elite: {
        targetValue: 45,
        recommendedLoadKg: 60,
        body: 'Plan not to let go of the bar. Chalk up, use a hook or mixed grip, and finish each rep tall without leaning back.',
        scalingNotes:
          'Use the Pro Athlete load if this is more than half of your best single lift.',
      },
    },
  },
  goblet_squat: {
    description:
      'Hold one dumbbell at your chest and squat for as many reps as you can in one minute. It tests leg stamina and an upright trunk.',
    standards: [
      'Hold the dumbbell upright against your chest with both hands.',
      'Lower until the crease of your hips is below the top of your knees.',
      'A rep counts when your hips and knees are straight again.',
      'Keep your heels down, and do not push off your thighs with your elbows.',
    ],
    divisions: {
      athlete: {
        targetValue: 30,
        recommendedLoadKg: 12,
        body: 'Set your feet about shoulder-width apart, toes slightly out. Sit between your heels, with your knees following your toes. Go down and come up at the same even speed.',
        scalingNotes: 'Squat to a box, or use body weight alone, until full depth is comfortable.',
      },
      pro: {
        targetValue: 35,
        recommendedLoadKg: 16,
        body: 'Keep your elbows tucked and your chest up. Take one breath per rep, and save a little for the second half.',
        scalingNotes:
          'Put small plates under your heels if your ankles limit depth. Go lighter if your chest drops.',
      },
      elite: {
        targetValue: 40,
        recommendedLoadKg: 24,
        body: 'Come down quickly but under control, and stand all the way up each time. Rest standing if you must.',
        scalingNotes:
          'Use the Pro Athlete load if the dumbbell drifts off your chest or your depth shortens.',
      },
    },
  },
};
