id: five-pillars
version: 1
revision: 1
title: "Five pillars of wellbeing"
area: positive
access: free
icon: sunny
minutes: 3
scoring: mean
lead: total
purpose: "Good feelings, absorption, people, meaning and progress: see which are holding you up and which could use some care."
audience: "Any adult."
instructions: "Think back over the past month as a whole, dull Tuesdays included. Answer for how often each thing really happened, however you feel today."
recallPeriod: "past month"
prompt: "In the past month…"
answers:
  scale: likert5
  labels: ["Never", "Rarely", "Sometimes", "Often", "Very often"]

evidence:
  level: research-based
  model: "Five-part model of wellbeing · Butler & Kern, 2016"
  measures: "Five ingredients of a life that is going well, with difficult feelings and physical health shown beside them."
  origin: "We wrote these questions ourselves, following Martin Seligman’s five-part account of wellbeing and the research that set out to measure it."
  licence: "The questions are Tarn’s own. No published questionnaire is reproduced."
  reliability: "Not measured for these questions."
  sample: "None. Your scores are not compared with other people’s."
  limits:
    - "The five pillars overlap a good deal, so a small gap between two of them means little."
    - "Each scale rests on three questions. The bands are descriptions that we chose, and are not tested cut-offs."
    - "A month of illness, grief or money trouble will lower your scores. They reflect your circumstances as well as you."
    - "This is not a check for depression or any other condition."
  sources:
    - citation: "Butler & Kern (2016). The PERMA-Profiler: a brief multidimensional measure of flourishing. International Journal of Wellbeing, 6(3), 1–48."
      url: "https://doi.org/10.5502/ijw.v6i3.526"

scales:
  - key: total
    name: "Overall wellbeing"
    description: "The five pillars taken together. Difficult feelings and physical health are shown separately."
    direction: higher-better
    parts: [good-feelings, absorption, relationships, meaning, progress]
    bands:
      - id: very-low
        from: 1
        label: "A very hard month"
        meaning: "Very little has lifted or sustained you lately, and you deserve some support with that."
        motifs: [cabin, lantern]
        support: distress
        insight:
          title: "When everything dips together"
          body: "Pleasure, company and purpose lean on one another, so a bad stretch can take them all down at once. You may have spent the month simply getting from morning to night. That takes real effort, and it doesn’t tell you how next season will be."
        action:
          title: "Let one person know"
          body: "Send someone you trust a plain sentence, such as ‘This month has been hard and I could use some company.’ If most days have felt flat for two weeks or more, tell a doctor or a support line as well. You needn’t have an explanation ready."
          goal: { title: "Check in with someone I trust", category: social, perWeek: 2 }
      - id: low
        from: 2
        label: "Running on reserves"
        meaning: "The things that keep people well have been in short supply this month."
        motifs: [lantern, stepping-stones]
        insight:
          title: "More going out than coming in"
          body: "The essentials probably still get done. What has slipped is everything that felt optional: the phone call, the walk, the hobby in the cupboard. Unfortunately those were the parts that refilled you, which is why a night’s sleep may not feel like enough."
        action:
          title: "Start with the easiest pillar"
          body: "Look at your five scores and ask which would be simplest to nudge, even if it isn’t the lowest. Give it ten minutes today: a song, a message, one cleared shelf. A little movement in one often loosens the others."
          goal: { title: "Ten minutes on something restoring", category: mind, perWeek: 4 }
      - id: middle
        from: 2.9
        label: "Doing fairly well"
        meaning: "Your month has had a fair share of what sustains people, with room for more."
        motifs: [tree, path]
        insight:
          title: "What ‘fine, thanks’ is made of"
          body: "When people ask, you probably say you’re fine, and that covers a lot. Some days had real warmth or satisfaction in them, while others left no trace at all. The difference is often something quite small, like who you saw or whether you got outside."
        action:
          title: "Copy your best day"
          body: "Scroll through last month’s photos or calendar until you find the day you would most like again. Work out its key ingredient, whether a person, a place or an unhurried hour, and put a small serving of that into the coming week."
          goal: { title: "Repeat part of a good day", category: growth, perWeek: 1 }
      - id: high
        from: 3.9
        label: "Flourishing"
        meaning: "Most of what makes life feel good and worthwhile has been a regular part of your month."
        motifs: [wildflowers, tree]
        insight:
          title: "Good things feeding each other"
          body: "In a month like this, one thing leads to the next. A good conversation gives you energy, the energy gets something finished, and finishing makes you better company. Annoyances still turn up, but they seldom get to run the whole day."
        action:
          title: "Save the recipe"
          body: "Good spells are hard to reconstruct afterwards. While you’re in one, note what an ordinary week contains: when you sleep, who you see, what you turn down. Keep the list somewhere you’ll find it when things are harder."
          goal: { title: "Note what kept me well this week", category: growth, perWeek: 1 }

  - key: good-feelings
    name: "Good feelings"
    description: "How often you felt enjoyment, amusement and contentment."
    direction: higher-better
    bands:
      - id: low
        from: 1
        label: "Few bright moments"
        meaning: "Enjoyment and contentment have been scarce for you this month."
        motifs: [lantern, cabin]
        insight:
          title: "Waiting to feel like it"
          body: "When pleasure thins out, the wish to go looking for it fades too. You skip the film or the bath because you can’t imagine enjoying it. Yet a flat mood is a poor forecaster, and things often turn out slightly better than it predicted."
        action:
          title: "Test the forecast"
          body: "Think of something small that you used to like. Guess, out of ten, how much you would enjoy it now, then do it for five minutes and score it again. A three where you expected a one is worth knowing about."
          goal: { title: "Try a small thing I used to enjoy", category: mind, perWeek: 3 }
      - id: middle
        from: 2.8
        label: "Some bright moments"
        meaning: "Good feelings visit you fairly regularly, with plainer stretches in between."
        motifs: [birds, jetty]
        insight:
          title: "Gone before it lands"
          body: "Your weeks have nice moments in them: a joke at the till, the first mouthful of dinner, clean sheets. Many are over in seconds because the next job is already calling, so the month can feel greyer in memory than it was to live."
        action:
          title: "Stay for three more breaths"
          body: "The next time something pleases you, hold off whatever comes next. Stay for three slow breaths and work out exactly what you like about it. You aren’t adding anything to your day, only collecting what was already there."
          goal: { title: "Linger over a good moment", category: mind, perWeek: 5 }
      - id: high
        from: 4
        label: "Plenty to smile about"
        meaning: "Laughter, contentment and looking forward have been frequent this month."
        motifs: [wildflowers, birds]
        insight:
          title: "A good mood makes room"
          body: "With this much enjoyment about, you may notice that you’re more generous too. You let the other person go first, try the odd suggestion, chat a bit longer. Feeling good leaves you with spare attention, and the people around you get some of it."
        action:
          title: "Enjoy it a second time"
          body: "Tell someone about the best bit of your day, with enough detail that they can picture it. Then ask for theirs, and follow up with a real question. Each of you gets to have the moment again."
          goal: { title: "Tell someone the best bit of my day", category: social, perWeek: 3 }

  - key: absorption
    name: "Absorption"
    description: "How often something interested you enough to hold your whole attention. Researchers call this engagement."
    direction: higher-better
    bands:
      - id: low
        from: 1
        label: "Seldom swept up"
        meaning: "Little has held your full interest this month."
        motifs: [stepping-stones, lantern]
        insight:
          title: "Busy without being gripped"
          body: "It’s possible to be occupied from breakfast to bedtime and never once be drawn in. Tasks that are too easy bore you, ones that are too hard repel you, and tiredness spoils both. An evening of scrolling passes the time but rarely leaves you refreshed."
        action:
          title: "Give your hands a problem"
          body: "Try ten minutes of something physical that shows you at once how it’s going: a jigsaw, a new recipe, a wobbly hinge. Set it slightly harder than easy. You’re free to stop when the time is up, or to carry on."
          goal: { title: "Ten minutes of a hands-on task", category: growth, perWeek: 3 }
      - id: middle
        from: 2.8
        label: "Absorbed now and then"
        meaning: "You get drawn into things when the conditions are right."
        motifs: [heron, boat]
        insight:
          title: "Interrupted on the way in"
          body: "You know what it’s like to be happily lost in something. Getting there takes a few dull, fidgety minutes, though, and that is just when a message or a knock at the door can pull you back out. Some of your best hours never quite start."
        action:
          title: "Guard the first few minutes"
          body: "Before you begin something you like, fetch everything you’ll need and leave your phone in another room. Promise yourself half an hour. Expect to feel restless at the start, and treat that as the warm-up."
          goal: { title: "Half an hour without interruptions", category: mind, perWeek: 2 }
      - id: high
        from: 4
        label: "Often happily engrossed"
        meaning: "You have regularly been caught up in things that interest and stretch you."
        motifs: [waterfall, heron]
        insight:
          title: "The tea that went cold"
          body: "Something in your life fits your skills closely enough to take all of you. While it lasts, you stop monitoring how you look or how you’re doing. You may only realise how much you enjoyed it when you find the untouched mug beside you."
        action:
          title: "Leave a thread to pull"
          body: "When you have to stop something absorbing, stop in the middle and jot down your very next move. Then stand, stretch and have some water. It’s easier to come away on time when you know how to get straight back in."
          goal: { title: "Note my next step before I stop a task", category: growth, perWeek: 3 }

  - key: relationships
    name: "Connection"
    description: "How often you felt close to other people and cared for by them."
    direction: higher-better
    bands:
      - id: low
        from: 1
        label: "Short of warm company"
        meaning: "You have had few moments of feeling close to someone or cared for this month."
        motifs: [campfire, bridge]
        insight:
          title: "Silence is easy to misread"
          body: "After a few quiet weeks, getting in touch can feel like an imposition, and nobody calling can look like nobody caring. Often the other person is hesitating over the same unsent message. Wanting more warmth than you’re getting is as ordinary as being hungry."
        action:
          title: "Send something that asks for nothing"
          body: "Share a photo, a song or a memory with someone you like, adding only ‘This made me think of you.’ Skip the apology for the gap. If nobody comes to mind, a few friendly words with a neighbour or shopkeeper count too."
          goal: { title: "Make one small, friendly contact", category: social, perWeek: 3 }
      - id: middle
        from: 2.8
        label: "Moments of closeness"
        meaning: "You have had some real closeness this month, though it comes and goes."
        motifs: [bridge, birds]
        insight:
          title: "In touch, mostly about logistics"
          body: "There are people in your life, and sometimes you really meet. A lot of the contact, though, may be arrangements, thumbs-ups and ‘we must catch up’. You can hear from someone daily and still have little idea what is on their mind."
        action:
          title: "Upgrade one conversation"
          body: "Take an exchange that would usually be a few texts and make it a call or a walk. Ask what has been taking up their thoughts lately, and when the question comes back to you, give the longer answer."
          goal: { title: "Have one unhurried catch-up", category: social, perWeek: 1 }
      - id: high
        from: 4
        label: "Held by good people"
        meaning: "You have often felt known, cared for and at ease with others."
        motifs: [swans, campfire]
        insight:
          title: "Someone to tell"
          body: "When something funny or awful happens, you already know who will hear about it. That changes an event even as it’s unfolding, because you are never quite facing it alone. It can feel so normal that you forget it was built, visit by visit."
        action:
          title: "Say what they make easier"
          body: "The most dependable people tend to get the fewest thanks. Tell one of yours about a particular thing they did this month and the difference it made to your day. Two sentences will do, spoken or sent."
          goal: { title: "Thank someone who is there for me", category: love, perWeek: 1 }

  - key: meaning
    name: "Meaning"
    description: "How often your time felt well spent and connected to something that matters to you."
    direction: higher-better
    bands:
      - id: low
        from: 1
        label: "Looking for what matters"
        meaning: "Little of what you did this month felt important or worthwhile to you."
        motifs: [lantern, path]
        insight:
          title: "The ‘what for?’ feeling"
          body: "It tends to arrive mid-task, over the washing-up or the inbox. The feeling is common after a role ends or when days repeat themselves, and it shows that you want your time to count. If it deepens into hopelessness, please tell a doctor or a support line."
        action:
          title: "Be of use within arm’s reach"
          body: "Leave the big question for now and make one living thing slightly better off. Water a plant, feed the birds, carry a neighbour’s bin in. A sense of meaning more often follows small acts like these than long thought."
          goal: { title: "Do one small, useful thing", category: growth, perWeek: 4 }
      - id: middle
        from: 2.8
        label: "Meaning in glimpses"
        meaning: "Some of your time feels worthwhile, and some feels like mere upkeep."
        motifs: [path, lighthouse]
        insight:
          title: "Buried under the upkeep"
          body: "Every so often someone thanks you, or something works, and you remember why you bother. Then the forms and errands close over it again. The things you care about produce a lot of chores, and from close up the chores are all you can see."
        action:
          title: "Follow a chore to its end"
          body: "During a dull job, ask ‘Who is this for?’ and keep asking until you reach a face, your own included. Hold that person in mind as you finish. If you never reach anyone, you may have found something to drop."
          goal: { title: "Link a chore to who it helps", category: mind, perWeek: 3 }
      - id: high
        from: 4
        label: "Days that feel worthwhile"
        meaning: "You have often felt that your time and effort count for something."
        motifs: [lighthouse, path]
        insight:
          title: "The good kind of tired"
          body: "Not all of your best days this month were fun. Some were long or awkward, and you still went to bed feeling that they had been worth it. Knowing what the effort is for makes it lighter, and can also make it hard to stop."
        action:
          title: "Keep the evidence"
          body: "Start a small collection of signs that what you do matters: a thank-you message, a photo, a remark you overheard. Add to it weekly. Even the most worthwhile things have thankless stretches, and this is for reading then."
          goal: { title: "Save a sign that my effort mattered", category: growth, perWeek: 1 }

  - key: progress
    name: "Progress"
    description: "How often you finished things and moved towards what you want. Researchers call this accomplishment."
    direction: higher-better
    bands:
      - id: low
        from: 1
        label: "Treading water"
        meaning: "You have seldom had the feeling of finishing things or moving forward this month."
        motifs: [stepping-stones, cabin]
        insight:
          title: "Effort with nothing to show"
          body: "Meals get eaten, clothes get dirty again and messages breed replies. When all your energy goes on things that undo themselves, you can end the week worn out and unable to name anything you did. Staying afloat is work, even though it covers no distance."
        action:
          title: "Finish something that stays finished"
          body: "Find a five-minute job that won’t need doing again tomorrow, such as sewing on a button or cancelling a subscription. Do only that. Afterwards, take a moment to look at it before your mind offers you the rest of the list."
          goal: { title: "Finish one five-minute job", category: growth, perWeek: 3 }
      - id: middle
        from: 2.8
        label: "Inching forward"
        meaning: "You get some things done and sometimes feel that you are getting somewhere."
        motifs: [cairn, stepping-stones]
        insight:
          title: "Finished things go quiet"
          body: "An unfinished task keeps tapping you on the shoulder, while a finished one vanishes from your mind within the hour. So on Friday you can list everything that’s left and hardly any of what you did. Your tally may be lower than the truth."
        action:
          title: "Keep a done list"
          body: "At the end of the day, jot down three things you moved along, including the ones nobody planned, like calming someone down or sorting out a muddle. Read the whole list at the weekend before you plan anything new."
          goal: { title: "Add to my done list", category: career, perWeek: 4 }
      - id: high
        from: 4
        label: "Making real headway"
        meaning: "You have often finished what you began and felt pleased with how far you’ve come."
        motifs: [windmill, cairn]
        insight:
          title: "Momentum is on your side"
          body: "Each thing you finish makes the next easier to start, because you have recent proof that your plans come true. The catch is how fast the finish line moves. Something you worked at for weeks may get about a minute of satisfaction."
        action:
          title: "Mark it before you move on"
          body: "Give finished things a small ceremony: a walk round the block, the good biscuits, a message to whoever helped. Do it before you open the next task, so that the month has landmarks when you look back."
          goal: { title: "Celebrate something I finished", category: growth, perWeek: 1 }

  - key: hard-feelings
    name: "Difficult feelings"
    description: "How often worry, sadness or irritation took hold. These can sit alongside good feelings, so they are not part of the total."
    direction: higher-worse
    bands:
      - id: low
        from: 1
        label: "Mostly untroubled"
        meaning: "Worry, sadness and irritation have rarely taken hold this month."
        motifs: [jetty, swans]
        insight:
          title: "Little has stuck to you"
          body: "Things will have gone wrong this month, as they always do, but few of them followed you to bed. Calm is easy to overlook because it feels like nothing in particular. You see it mostly in how much patience you have left by evening."
        action:
          title: "Spend some of the calm"
          body: "A settled spell is the cheapest time to do something you’d dread in a worse one. Open the letter, book the check-up or look at the bank balance. Ten minutes now spares a more frazzled version of you."
          goal: { title: "Face one put-off task while calm", category: growth, perWeek: 1 }
      - id: middle
        from: 2.3
        label: "Some heavy days"
        meaning: "Difficult feelings have taken over at times this month, and eased at others."
        motifs: [reeds, jetty]
        insight:
          title: "Bad patches keep a timetable"
          body: "A low or prickly mood always seems to be about whatever is in front of you. Look across a month, however, and patterns often show: Sunday evenings, skipped lunches, the day after a short night. Some of it may be more predictable than it feels."
        action:
          title: "Check the hours before"
          body: "When your mood drops, name the feeling in a word, then run back through the last few hours for food, sleep, people and screens. See to the simplest need first, and look at the problem again after that."
          goal: { title: "Trace a mood back to its start", category: mind, perWeek: 2 }
      - id: high
        from: 3.6
        label: "Carrying a lot lately"
        meaning: "Worry, sadness or irritation has taken up much of your month."
        motifs: [cabin, reeds]
        insight:
          title: "No wonder small things tip you"
          body: "When you’re already full of worry or sadness, a lost key can bring you to tears or fury. It looks like overreacting only if you leave out everything else you were holding. Feelings this frequent are tiring, and they can ease with rest and support."
        action:
          title: "Put it down for ten minutes"
          body: "Set aside a short daily break in which nothing has to be solved. Walk slowly, or sit with a warm drink and let each breath out run long. If the heaviness is getting into your sleep, work or relationships, a doctor or counsellor can help."
          goal: { title: "Take a ten-minute breather", category: mind, perWeek: 5 }

  - key: health
    name: "Feeling well in body"
    description: "How often your body felt rested, comfortable and up to your day. This is your own impression, and is not part of the total."
    direction: higher-better
    bands:
      - id: low
        from: 1
        label: "Body asking for care"
        meaning: "You have seldom felt rested, comfortable or physically up to your day this month."
        motifs: [cabin, jetty]
        insight:
          title: "Everything costs more"
          body: "With pain or tiredness in the background, you do sums that other people never see. If you shop this morning, can you still manage the visit tonight? It would be odd if that didn’t touch your mood and your plans, so read your other scores gently."
        action:
          title: "Rest before you have to"
          body: "Break one daily job into two halves and sit down between them, even if you feel able to push on. Stopping early often leaves more for tomorrow. Tiredness or pain that is new, worsening or unexplained is worth taking to a doctor."
          goal: { title: "Take a planned rest", category: body, perWeek: 5 }
      - id: middle
        from: 2.6
        label: "Energy comes and goes"
        meaning: "Your body has felt good on some days and held you back on others."
        motifs: [reeds, windmill]
        insight:
          title: "Enough for the musts"
          body: "Your body generally gets you through what has to be done. It’s the extras that depend on the day, so an evening plan made with enthusiasm on Monday can look like a mountain by Thursday. The things you enjoy tend to get the leftovers."
        action:
          title: "Keep one good hour for yourself"
          body: "Notice when in the day you usually feel best. Twice this week, spend part of that time on something your body likes, such as a stroll, a stretch or a proper breakfast, and let a chore take the tired slot."
          goal: { title: "Look after my body when I feel freshest", category: body, perWeek: 2 }
      - id: high
        from: 3.9
        label: "Rested and able"
        meaning: "Your body has usually felt comfortable and ready for what you ask of it."
        motifs: [waterfall, tree]
        insight:
          title: "The luxury of not noticing"
          body: "You probably haven’t thought about your body much this month, and that is one of the pleasures of feeling well. You say yes to plans without checking your energy first. The habits behind this are quiet ones, and usually the first to go in a busy spell."
        action:
          title: "Design the busy-week version"
          body: "Decide which habit does most to keep you feeling well, then work out its smallest form: a ten-minute walk, say, or lights out by a set time. Practise that on your fullest days, so it’s ready when life speeds up."
          goal: { title: "Keep one healthy habit on a busy day", category: body, perWeek: 2 }

items:
  - { scale: good-feelings, text: "Something made me laugh out loud." }
  - { scale: absorption, text: "I got so interested in something that I was sorry to stop." }
  - { scale: relationships, text: "I came away from a conversation feeling closer to someone." }
  - { scale: health, text: "I had enough physical energy for what I wanted to do." }
  - { scale: meaning, text: "I went to bed feeling that the day had been well spent." }
  - { scale: hard-feelings, text: "A worry followed me around for hours." }
  - { scale: progress, text: "I looked at something I had done and felt pleased with it." }
  - { scale: relationships, text: "Someone showed that they cared how I was doing." }
  - { scale: good-feelings, text: "I had a moment of being perfectly content where I was." }
  - { scale: meaning, text: "My days felt like going through the motions.", reverse: true }
  - { scale: absorption, text: "I enjoyed getting my teeth into something tricky." }
  - { scale: hard-feelings, text: "A low mood settled over my day." }
  - { scale: health, text: "Aches, illness or tiredness got in my way.", reverse: true }
  - { scale: progress, text: "I took a step towards something I want." }
  - { scale: good-feelings, text: "I caught myself looking forward to something." }
  - { scale: relationships, text: "I spent time with someone I can fully relax around." }
  - { scale: hard-feelings, text: "Small annoyances left me simmering." }
  - { scale: absorption, text: "A task or pastime held my attention with no effort from me." }
  - { scale: health, text: "My body felt rested and comfortable." }
  - { scale: progress, text: "I had the satisfaction of getting something finished." }
  - { scale: meaning, text: "I could see my efforts doing some good for a person or cause I care about." }
