export const guides = {
  cardio0: {
    title: "Brisk walk",
    steps: [
      "Stand up and walk at an easy pace, indoors or out.",
      "Speed up and swing your arms, at a pace where you can still talk.",
      "Turn round and walk briskly back, with your shoulders relaxed.",
      "Slow to a stroll and let your breathing settle.",
    ],
  },
  cardio1: {
    title: "March on the spot",
    steps: [
      "Stand clear of your chair and march slowly on the spot.",
      "March a little faster, swinging your arms as you go.",
      "Lift your knees higher, as far as feels comfortable.",
      "Switch to small, quick steps, landing softly.",
      "Slow the march right down and breathe deeply.",
    ],
  },
  cardio2: {
    title: "Shadow boxing",
    steps: [
      "Find a clear space, raise your fists to your chin and sway from foot to foot.",
      "Punch lightly forwards with each arm in turn, without locking your elbows.",
      "Bend your elbows and punch across your body, left then right.",
      "Dip at the knees as if dodging, then rise and throw two punches.",
      "Lower your fists, shake out your arms and breathe slowly.",
    ],
  },
  cardio3: {
    title: "Dance break",
    steps: [
      "Play a song, or think of one, and sway to the beat.",
      "Step to one side, tap your feet together, then go the other way.",
      "Bring in your arms and hips, and move however you like.",
      "Ease back to a slow sway and catch your breath.",
    ],
  },
  flexibility0: {
    title: "Desk stretch",
    steps: [
      "Sit tall and roll your shoulders backwards in slow circles.",
      "Tilt one ear gently towards your shoulder. Change sides halfway.",
      "Sit with feet flat and turn your upper body to one side. Change sides halfway.",
      "Stand up and reach both arms overhead, breathing slowly.",
    ],
  },
  flexibility1: {
    title: "Standing yoga",
    steps: [
      "Stand with feet hip-width apart and arms loose. Breathe slowly.",
      "Sweep your arms up as you breathe in, and down as you breathe out.",
      "Raise one arm and lean to the opposite side. Change sides halfway.",
      "Step one foot back, bend the front knee and lift your arms. Swap legs halfway.",
      "Soften your knees and lean forwards with a long back, hands on thighs.",
      "Rise slowly, bring your palms together at your chest and breathe.",
    ],
  },
  flexibility2: {
    title: "Hips and legs",
    steps: [
      "Stand with hands on your waist and circle your hips slowly, both ways.",
      "Step one foot back, bend both knees and ease your hips forwards. Swap halfway.",
      "Rest one heel out in front and lean forwards from the hips. Swap legs halfway.",
      "With one hand on a wall, hold your left ankle behind you, knee pointing down.",
      "Change hands and hold your right ankle behind you, standing tall.",
    ],
  },
  flexibility3: {
    title: "Wrists, chest and eyes",
    steps: [
      "Make loose fists and circle your wrists slowly, both ways.",
      "Hold one arm out and gently draw the fingers back. Swap hands halfway.",
      "Clasp your hands behind your back and gently lift your chest.",
      "Look away from the screen at something distant and blink slowly.",
    ],
  },
  strength0: {
    title: "Squats and calf raises",
    steps: [
      "Warm up by marching on the spot.",
      "With feet shoulder-width apart, bend as if to sit, then stand. Repeat slowly.",
      "With one hand on a wall, rise onto your toes and lower slowly. Repeat.",
      "Do another round of squats, keeping your heels down and your chest up.",
      "Shake out each leg and walk a few easy steps.",
    ],
  },
  strength1: {
    title: "Wall push-ups and back",
    steps: [
      "Warm up by rolling your shoulders and circling your arms.",
      "With palms on a wall at chest height, bend your elbows, then push back. Repeat.",
      "Stand tall, squeeze your shoulder blades together and release. Repeat.",
      "Do another round of wall push-ups, keeping your body in a straight line.",
      "Wrap your arms around your shoulders and breathe slowly.",
    ],
  },
  strength2: {
    title: "Core and balance",
    steps: [
      "Warm up by standing and turning your upper body gently from side to side.",
      "Tighten your stomach and lift each knee in turn towards the opposite elbow.",
      "Balance on your left leg, with a hand on a wall if you need it.",
      "Change to your right leg, keeping your eyes on one spot ahead.",
      "Stand on both feet and bend slowly to one side, then the other.",
    ],
  },
  strength3: {
    title: "Lunges and wall sit",
    steps: [
      "Warm up by stepping from side to side with soft knees.",
      "With a hand on a wall, step your left foot back, dip and rise. Repeat.",
      "Repeat with your right foot back, keeping your front knee over your ankle.",
      "Slide your back down a wall to a comfortable height. Hold, resting as needed.",
      "Come up slowly, shake out your legs and walk around.",
    ],
  },
  windDown: {
    title: "Wind down",
    steps: [
      "Switch off the TV, computer and tablet.",
      "Jot down anything you want to remember after you’ve slept.",
      "Dim the lights and close the curtains.",
      "Set an alarm if you need one, then put this phone away, out of reach.",
    ],
  },
  eveningTea: {
    title: "Ginger and mint tea",
    steps: [
      "Bring 250 ml of water to the boil.",
      "Rinse 6 fresh mint leaves and a 2 cm piece of ginger. Slice the ginger thinly.",
      "Put the ginger and mint in a mug and carefully pour in the hot water.",
      "Cover the mug with a saucer and leave to steep.",
      "Strain, add 1 teaspoon of lemon juice if you like, and let it cool a little.",
    ],
  },
};
