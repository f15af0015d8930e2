export const messages = {
  wake: {
    firm: [
      "Time to get up. Feet on the floor.",
      "Your day starts now. Up you get.",
      "Covers off. Stand up.",
      "Sit up, stretch, get going.",
    ],
    balanced: [
      "It’s time to get up and start your day.",
      "Hello again. This is the wake-up time you chose.",
      "A new day is ready, and step one is getting up.",
      "Getting up now keeps your routine on track.",
    ],
    gentle: [
      "When you’re ready, ease your way out of bed.",
      "How about a slow stretch to begin your day?",
      "There’s no rush. Sitting up is a lovely start.",
      "Perhaps one deep breath, then a first small step into the day.",
    ],
  },
  screensOff: {
    firm: [
      "Screens off. Start winding down.",
      "That’s it for today. Put the phone away.",
      "Last reminder. Switch off and rest.",
      "Close your apps. Get ready for bed.",
    ],
    balanced: [
      "Wind-down starts now, so it’s time to switch off your screens.",
      "This is today’s last reminder. Your phone can rest too.",
      "Bedtime is on its way. It’s screen-free from here.",
      "Time to swap the screen for something quieter.",
    ],
    gentle: [
      "When you’re ready, let your screens rest for a while.",
      "However today went, you can set it down now.",
      "How about a little quiet before you sleep?",
      "If you like, put your phone aside and get cosy.",
    ],
  },
  refill: {
    firm: [
      "Bottle empty. Refill it now.",
      "Refill {{position}} of {{total}}. Go and get it.",
      "Pour the next {{amount}} now.",
      "Pause. Fill your bottle. Carry on.",
    ],
    balanced: [
      "Time for a refill. That makes {{position}} of {{total}}.",
      "Your next {{amount}} of water is due.",
      "A refill now keeps your water spread across the day.",
      "Bottle {{position}} of {{total}} is up next, with {{amount}} to sip.",
    ],
    gentle: [
      "When you have a moment, top up your bottle.",
      "How about some fresh water? Another {{amount}} would do nicely.",
      "Refill {{position}} of {{total}} is here whenever you’re ready.",
      "If you’re getting up soon, perhaps take your bottle for a refill.",
    ],
  },
  lastRefill: {
    firm: [
      "Last refill. Pour {{amount}}.",
      "{{amount}} to go. Get it now.",
      "Finish today’s water. Add {{amount}}.",
      "One more: {{amount}}. Then you’re done.",
    ],
    balanced: [
      "Time for today’s last refill, which is {{amount}}.",
      "Another {{amount}} rounds off your water target.",
      "This one only needs {{amount}}. It’s the last of the day.",
      "Today’s water plan ends with a refill of {{amount}}.",
    ],
    gentle: [
      "When it suits you, pour one last {{amount}}.",
      "Just {{amount}} more, to sip at your own pace.",
      "How about a final {{amount}} to round off the day?",
      "If you feel like it, there’s room for one last top-up of {{amount}}.",
    ],
  },
  checkInStart: {
    firm: [
      "Check your feeds now. You have {{duration}}.",
      "Social media: {{duration}}, starting now.",
      "Catch up for {{duration}}. Then close the apps.",
      "Your window is open. Keep it to {{duration}}.",
    ],
    balanced: [
      "Your social media window is open for {{duration}}.",
      "Time to catch up. You’ve set aside {{duration}}.",
      "Here’s your planned check-in: {{duration}} for feeds and messages.",
      "You have {{duration}} to see what’s new.",
    ],
    gentle: [
      "If you fancy a scroll, you have {{duration}} to enjoy it.",
      "How about {{duration}} to see what your friends are up to?",
      "Feel free to browse for {{duration}}. This time is yours.",
      "Your feeds are there if you’d like them, with {{duration}} set aside.",
    ],
  },
  checkInEnd: {
    firm: [
      "Time’s up. Close the apps.",
      "Check-in over. Phone down.",
      "Stop scrolling here.",
      "Window closed. On to the next thing.",
    ],
    balanced: [
      "That’s the end of this check-in. Time to close your feeds.",
      "Your social media window has finished for now.",
      "Catch-up complete. Back to the rest of your day.",
      "This is where you planned to stop. The rest can wait.",
    ],
    gentle: [
      "When you’ve finished this post, perhaps leave it there.",
      "Your feeds will keep, if you’d like to step away.",
      "How about looking up and letting your eyes wander?",
      "This might be a nice moment to set your phone down.",
    ],
  },
  cutoff: {
    firm: [
      "Kitchen closed. Switch to caffeine-free tea.",
      "Finish eating now. Put the kettle on.",
      "Last bites. Then brew a herbal tea.",
      "Wrap up today’s meals. Ginger and mint tea is next.",
    ],
    balanced: [
      "Time to finish eating for the day. There’s a caffeine-free tea to try.",
      "Today’s meals end here, and a herbal tea is up next.",
      "This is when you planned to finish eating. Time for a herbal tea.",
      "The kitchen is closing for today, but ginger and mint tea is still on.",
    ],
    gentle: [
      "If you’ve had enough to eat, how about a caffeine-free tea?",
      "When you’re ready, round off today’s meals with a warm cup.",
      "No need to hurry your last bites. A herbal tea can follow.",
      "Perhaps let the kitchen rest and settle down with a ginger and mint tea.",
    ],
  },
  cardio: {
    firm: [
      "Stand up. Take a brisk walk.",
      "On your feet. March on the spot.",
      "Guard up. Start shadow boxing.",
      "Pick a song. Get up and dance.",
    ],
    balanced: [
      "Time for a break from sitting. A brisk walk is up next.",
      "This break is a few minutes of marching on the spot.",
      "Next up is a short round of shadow boxing.",
      "Time for a dance break. It lasts about one song.",
    ],
    gentle: [
      "If you can step away, how about a short, brisk walk?",
      "When you have a moment, try a little marching on the spot.",
      "Fancy some light shadow boxing, at your own pace?",
      "If the mood takes you, dance to a song you love.",
    ],
  },
  flexibility: {
    firm: [
      "Pause now. Do your desk stretch.",
      "Leave the chair. Start your standing yoga.",
      "Get up. Stretch your hips and legs.",
      "Stretch your wrists and chest. Rest your eyes.",
    ],
    balanced: [
      "Time for a desk stretch for your shoulders, neck and back.",
      "This break is standing yoga, with no mat needed.",
      "Next up are a few stretches for your hips and legs.",
      "Time for a short break for your wrists, chest and eyes.",
    ],
    gentle: [
      "When it suits you, ease into a stretch at your desk.",
      "How about a few slow breaths and some standing yoga?",
      "Your hips and legs might enjoy a little stretch.",
      "If you have a moment, offer your wrists, chest and eyes a break.",
    ],
  },
  strength: {
    firm: [
      "Stand up. Squats and calf raises, now.",
      "Do your wall push-ups. Then work your upper back.",
      "On your feet. Work your core and balance.",
      "Lunges, then a wall sit. Start now.",
    ],
    balanced: [
      "Time for a few minutes of squats and calf raises.",
      "This break is wall push-ups and some upper back work.",
      "Next up is a standing session for core and balance.",
      "Time to swap the chair for lunges and a wall sit.",
    ],
    gentle: [
      "How about a few easy squats and calf raises?",
      "If there’s a wall nearby, you could try a few wall push-ups.",
      "When you’re ready, take a moment for your core and balance.",
      "Fancy some lunges and a short wall sit? A little is plenty.",
    ],
  },
  workout: {
    firm: [
      "Workout time. Get started.",
      "Clear some space. Start moving.",
      "Open your workout. Do the first move.",
      "Warm up now. Then train.",
    ],
    balanced: [
      "It’s time for the workout you planned.",
      "Your workout is ready, one move at a time.",
      "Next in your routine is a bit of exercise.",
      "Time to get moving. The exercises are laid out for you.",
    ],
    gentle: [
      "Your workout is here whenever you’re ready.",
      "How about trying the first move and seeing how it feels?",
      "If you feel like moving, any pace will do.",
      "Perhaps a little exercise? A short go counts too.",
    ],
  },
  recipe: {
    firm: [
      "Head to the kitchen. Start your recipe.",
      "Ingredients out. Get going.",
      "Open the recipe. Begin at step one.",
      "Wash your hands. Make it now.",
    ],
    balanced: [
      "It’s time to make the recipe you planned.",
      "Your recipe is ready to follow, step by step.",
      "The next stop in your routine is the kitchen.",
      "Time to gather your ingredients and make a start.",
    ],
    gentle: [
      "When you feel like it, your recipe is here.",
      "How about making yourself something nice?",
      "If you have a moment, you could set out the ingredients.",
      "Perhaps a little unhurried time in the kitchen?",
    ],
  },
  todo: {
    firm: [
      "Open your list. Start at the top.",
      "First step. Do it now.",
      "Go through your list, one by one.",
      "Your list is ready. Begin.",
    ],
    balanced: [
      "It’s time for the list you planned.",
      "Your steps are ready to tick off as you go.",
      "Next in your routine is a list to follow.",
      "Time to make a start. It’s all written down for you.",
    ],
    gentle: [
      "When you have a moment, take a look at your list.",
      "How about starting with just the first step?",
      "Your list is here, to take at your own pace.",
      "If now suits you, one thing at a time is plenty.",
    ],
  },
  item: {
    firm: [
      "It’s time. Do it now.",
      "This is next. Get started.",
      "Do it, then tick it off.",
      "You planned this. Go ahead.",
    ],
    balanced: [
      "It’s time for this part of your routine.",
      "Here’s the reminder you asked for.",
      "This is next on today’s plan.",
      "This one is due now. You can tick it off afterwards.",
    ],
    gentle: [
      "This is here for you whenever you’re ready.",
      "Just a little nudge, in case now is a good time.",
      "How about making a little room for this?",
      "If it suits you, this could be your next small step.",
    ],
  },
};
