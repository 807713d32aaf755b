scales:
  - key: O
    name: "Openness"
    description: "How far you are drawn to imagination, beauty, ideas and the unfamiliar. Published as Openness to Experience. It is not a measure of intelligence."
    direction: neutral
    parts: [O1, O2, O3, O4, O5, O6]
    bands:
      - id: very-low
        fromPercentile: 0
        label: "Very down-to-earth"
        meaning: "You favour the practical and the familiar far more than most people who take this test."
        motifs: [tree, windmill]
        insight:
          title: "You know what you like"
          body: "While others chase the latest theory or restaurant, you have found what works and see no reason to keep auditioning replacements. It makes you hard to dazzle and easy to rely on. When change is forced on you, it grates most if nobody can say what was wrong with the old way."
        action:
          title: "Let a new thing apply for the job"
          body: "Ask someone whose sense you trust for one tool, recipe or shortcut that has really made their life easier. Give it a fair trial and judge it purely on results. Everything you now swear by was once new to you, and got in the same way."
          goal: { title: "Trial one recommended thing", category: growth, perWeek: 1 }
      - id: low
        fromPercentile: 10
        label: "Practical-minded"
        meaning: "You lean towards the useful and the known more than most people who take this test."
        motifs: [windmill, cairn]
        insight:
          title: "Curious, once there is a point"
          body: "A lecture on heat would lose you, but when your own boiler fails you will learn all about it by teatime. Your interest switches on when knowledge has somewhere to go. You may have called yourself uncreative, while solving real problems in ways that nobody showed you."
        action:
          title: "Learn by making something"
          body: "Choose a small result that you actually want, such as a mended chair, a decent curry or ten phrases for a trip, and learn only what it takes to get there. A project will carry you into new territory that a course never would."
          goal: { title: "Learn a skill for a real job", category: growth, perWeek: 1 }
      - id: middle
        fromPercentile: 30
        label: "Open, with feet on the ground"
        meaning: "You enjoy new ideas and experiences about as much as most people who take this test."
        motifs: [bridge, tree]
        insight:
          title: "Your saved list is longer than your evenings"
          body: "The documentary, the exhibition and the unusual recipe all really appeal, and you put them by for later. Then later comes, you are tired, and the old favourite wins. Your curiosity is in good health. It just tends to be offered the hours when you have least to give it."
        action:
          title: "Give curiosity a morning slot"
          body: "Take one thing from your saved list and move it to a time when you are fresh, like a weekend breakfast or the journey in. Leave the evenings to your comforts. While you are there, delete anything you only saved because you felt you should."
          goal: { title: "Try one thing from my saved list", category: growth, perWeek: 1 }
      - id: high
        fromPercentile: 70
        label: "Open and exploring"
        meaning: "Ideas, beauty and new experiences draw you more than they draw most people."
        motifs: [boat, birds]
        insight:
          title: "You only meant to look up one thing"
          body: "An hour later you know about medieval dyes and are wondering about a pottery class. The world keeps turning out to be more interesting than it needed to be. With so much coming in, you can go a long time without making anything of it, and feel vaguely overfed."
        action:
          title: "Make something from what you took in"
          body: "Choose the best thing you came across this week and answer it with something of your own: a paragraph, a sketch, a meal, an explanation to a friend. Half an hour is enough. What you have worked with stays with you in a way that browsing does not."
          goal: { title: "Turn an interest into something made", category: growth, perWeek: 1 }
      - id: very-high
        fromPercentile: 90
        label: "Very open to experience"
        meaning: "You have an unusually strong appetite for imagination, beauty, ideas and change."
        motifs: [balloon, boat]
        insight:
          title: "One life seems rather few"
          body: "You can picture yourself in a dozen trades and several countries, and a piece of music can rearrange your afternoon. Choosing is the painful part, since each yes closes so many doors. You may also have learnt to edit your conversation, having seen people’s faces at the third tangent."
        action:
          title: "Explore downwards for a season"
          body: "Stay with one of your interests for three months, returning each week even after the first shine has gone. Just past the dull stretch lies a kind of novelty that beginners never get to see. Keep a list of the other temptations, which will wait."
          goal: { title: "Return to my one chosen interest", category: growth, perWeek: 2 }

  - key: O1
    name: "Imagination"
    description: "How much time you spend in daydreams and invented scenes. The published scale has the same name."
    direction: neutral
    bands:
      - id: low
        fromPercentile: 0
        label: "Keeps to the real world"
        meaning: "You daydream less than most people who take this test, who are a dreamy crowd."
        motifs: [windmill, tree]
        insight:
          title: "On the bus, you are on the bus"
          body: "Your thoughts tend to concern things that exist: what is for dinner, what that man is carrying, what needs doing next. You seldom miss your stop. A question like ‘What is your wildest dream?’ may draw a blank, because you find out what you want by meeting it."
        action:
          title: "Visit the option"
          body: "When you are asked to picture a future, go and get a sample of it. Walk round the neighbourhood, sit in on the class or talk to someone who has the job. An hour of the real thing will tell you what others try to learn by daydreaming."
          goal: { title: "Sample something I am considering", category: growth, perWeek: 1 }
      - id: middle
        fromPercentile: 30
        label: "Drifts off now and then"
        meaning: "You enjoy a daydream about as much as most people, and come back when you are needed."
        motifs: [jetty, balloon]
        insight:
          title: "Your ideas turn up in the shower"
          body: "Your imagination takes the gaps it is given: the washing-up, the window seat, the minutes before sleep. That is where the perfect present or the way round a problem tends to appear. If every gap gets filled with a screen, it does not complain. It just stops calling."
        action:
          title: "Leave one gap empty"
          body: "Do a routine journey or chore with nothing playing and your phone out of reach. Drop in a loose question at the start, such as what to do with the summer, then let your mind go where it likes. See what it has brought back by the end."
          goal: { title: "Let my mind wander, phone away", category: mind, perWeek: 3 }
      - id: high
        fromPercentile: 70
        label: "A vivid daydreamer"
        meaning: "Your inner world is busier and more vivid than most people’s."
        motifs: [balloon, lantern]
        insight:
          title: "There is always a second film showing"
          body: "You have given the speech, furnished the cottage and had the whole argument, with both parts, all before your stop. It makes you hard to bore. Sometimes the imagined version is so satisfying that it takes the edge off your hunger for the real one."
        action:
          title: "Daydream the awkward part too"
          body: "Take a fantasy that you would like to come true and enjoy the ending as usual. Then wind back and picture, just as vividly, the first thing likely to stop you and what you would do about it. Finish by doing two real minutes of that."
          goal: { title: "Take a real step from a daydream", category: growth, perWeek: 2 }

  - key: O2
    name: "Love of beauty"
    description: "How much art, music, poetry and natural beauty matter to you. Published as Artistic Interests. It is about enjoyment and says nothing of talent."
    direction: neutral
    bands:
      - id: low
        fromPercentile: 0
        label: "Can take or leave the arts"
        meaning: "Galleries, poems and performances draw you less than they draw most people who take this test."
        motifs: [cairn, windmill]
        insight:
          title: "First to reach the museum café"
          body: "You may like a painting well enough and be ready for the next while your companion is still gazing. There is no need to pretend otherwise. Your version of that pleasure may lie somewhere these questions never asked about, in a perfect pass, a well-made tool or a neatly reversed trailer."
        action:
          title: "Admire something on your own terms"
          body: "Spend a few minutes watching someone do superbly a thing that you understand, in sport, cooking, engineering or anything else. Work out exactly what makes it so good. Then show it to somebody and tell them where to look."
          goal: { title: "Stop to admire something well done", category: mind, perWeek: 2 }
      - id: middle
        fromPercentile: 30
        label: "Moved by certain things"
        meaning: "Beauty matters to you about as much as to most people, in the forms that suit you."
        motifs: [wildflowers, jetty]
        insight:
          title: "It catches you when you were not looking"
          body: "A whole exhibition may leave you politely interested, and then a song in a car park undoes you. You respond to particular things more than to art in general. Since those moments seem to come by luck, it may not occur to you that you could go back for more."
        action:
          title: "Follow one thread"
          body: "Start from something that really did move you and take a single step outwards: the rest of that album, another picture by that hand, the same hill at a different hour. Give it your whole attention for ten minutes. Your own taste is the best guide you have."
          goal: { title: "Follow up something that moved me", category: growth, perWeek: 1 }
      - id: high
        fromPercentile: 70
        label: "Finds beauty everywhere"
        meaning: "Art and natural beauty matter more to you than to most people."
        motifs: [wildflowers, swans]
        insight:
          title: "You stop for the light on a wall"
          body: "Companions walk on a few paces before they notice that you have gone. For you, beauty is closer to food than to decoration, and a run of days in ugly rooms leaves you low in a way that is hard to explain to anyone who does not feel it."
        action:
          title: "Improve the view you see most"
          body: "Find the spot where your eyes rest longest on a working day, and put something there that repays looking: a postcard, a stem in a glass, a stone. Change it each week, before it turns invisible. Choosing the next one is half the pleasure."
          goal: { title: "Put something lovely in view", category: mind, perWeek: 1 }

  - key: O3
    name: "Depth of feeling"
    description: "How fully you notice and experience emotions, pleasant ones included. Published as Emotionality."
    direction: neutral
    bands:
      - id: low
        fromPercentile: 0
        label: "Feels in quiet tones"
        meaning: "Emotions take up less of your attention than they do for most people who take this test."
        motifs: [cairn, jetty]
        insight:
          title: "Asked how you feel, you say what you think"
          body: "It is an honest answer, since the thought is what you find when you look. You can get on with things on days when others are swept away. Your feelings may send word by other routes, though, as a stiff neck, a short reply or a job that you keep not starting."
        action:
          title: "Take a two-word reading"
          body: "At a fixed moment, such as waiting for the kettle, ask yourself two easy questions. Pleasant or unpleasant? Revved up or run down? That is all. After a week or so you may see which people and tasks move the needle, which is useful to know."
          goal: { title: "Take a quick reading of my mood", category: mind, perWeek: 4 }
      - id: middle
        fromPercentile: 30
        label: "Stirred by the big moments"
        meaning: "You notice and feel your emotions about as fully as most people."
        motifs: [reeds, swans]
        insight:
          title: "The loud feelings get through"
          body: "You know when you are overjoyed and when you are furious. On an ordinary busy day, the subtler ones are asked to wait: a touch of envy, a small relief, a flicker of interest. Those are often the ones with something to say about what you want next."
        action:
          title: "Go back for a faint one"
          body: "In the evening, recall a moment when something shifted slightly in you and you carried on regardless. Stay with it for a minute and look for the exact word. ‘Wistful’ or ‘left out’ will tell you much more than ‘a bit off’ can."
          goal: { title: "Find the exact word for a feeling", category: mind, perWeek: 3 }
      - id: high
        fromPercentile: 70
        label: "Feels in full colour"
        meaning: "You experience emotions, your own and other people’s, more fully than most."
        motifs: [waterfall, lantern]
        insight:
          title: "An advert can make you cry"
          body: "You live close to your feelings and would not swap that for an easier ride. You pick up other people’s too, sometimes before they have spoken. By evening you can be carrying a mood that you collected at lunch from somebody who has long since got over it."
        action:
          title: "Ask whose feeling it is"
          body: "When a mood comes over you, trace it back to where it began. If it started in your own life, give it a proper hearing. If you caught it from someone else, wish them well, wash your hands or step outdoors, and let that be the handing back."
          goal: { title: "Trace a mood to where it began", category: mind, perWeek: 3 }

  - key: O4
    name: "Taste for change"
    description: "How much you prefer variety and new experiences to the familiar. Published as Adventurousness."
    direction: neutral
    bands:
      - id: low
        fromPercentile: 0
        label: "Loves the familiar"
        meaning: "You prefer known places and settled routines more than most people do."
        motifs: [cabin, tree]
        insight:
          title: "‘The usual, please’"
          body: "The same mug, the same walk and the same week by the same sea give you something that novelty cannot: they get richer each time. Change costs you most at the beginning. Quite a few of the things you would now hate to lose are ones that you once resisted."
        action:
          title: "Keep everything the same but one"
          body: "Try a new dish at your regular place, or your regular order somewhere new. With the rest held steady, one unfamiliar thing is easy to enjoy. Give it a second go before you judge, since the first mostly tells you that it was different."
          goal: { title: "Add one new thing to an old routine", category: growth, perWeek: 1 }
      - id: middle
        fromPercentile: 30
        label: "Explores from a home base"
        meaning: "You like variety about as much as most people, with something familiar to return to."
        motifs: [boat, cabin]
        insight:
          title: "Lovely to go, lovely to come back"
          body: "On holiday you will eat anything and take the unmarked lane. At home you may have used the same four streets for years. Your adventurous side seems to wait for official permission, which is partly why a week away feels longer than a month of ordinary life."
        action:
          title: "Be a visitor for an hour"
          body: "Find somewhere within half an hour of your door that you would certainly have seen by now if you were only staying for a week. Go and look at it, and have something to eat nearby. You will still sleep in your own bed."
          goal: { title: "Visit somewhere new near home", category: growth, perWeek: 1 }
      - id: high
        fromPercentile: 70
        label: "Hungry for variety"
        meaning: "You seek out change and new experiences more than most people do."
        motifs: [boat, balloon]
        insight:
          title: "You take a different way back"
          body: "Given a menu, you look for the thing you have never heard of. Upheavals that alarm others can leave you secretly pleased. The hard part is anything that only works through repetition, because the feeling of ‘I’ve done this’ arrives well before the benefit does."
        action:
          title: "Same habit, new scenery"
          body: "Choose something you want to keep up, and make a rule that it must never be quite the same twice. Run a different route, practise in a different room, cook from a different country. The habit gets its repetition while you get your change."
          goal: { title: "Do a regular habit in a new way", category: growth, perWeek: 3 }

  - key: O5
    name: "Love of ideas"
    description: "How much you enjoy abstract questions and demanding reading. Published as Intellect, it measures a taste and is not a test of intelligence."
    direction: neutral
    bands:
      - id: low
        fromPercentile: 0
        label: "Prefers the concrete"
        meaning: "Theory and philosophical debate appeal to you less than to most people who take this test."
        motifs: [windmill, stepping-stones]
        insight:
          title: "Show you once and you have it"
          body: "When the talk turns to whether anything is really real, you start clearing the plates. An explanation in general terms slides off, while a single worked case makes it obvious. Plenty of people who sound fluent in the theory would be stuck if asked for that case."
        action:
          title: "Start from the example"
          body: "Faced with a dense document or a woolly speaker, go straight for an instance. Skip to the worked example, or ask ‘Can you take me through a real one?’ Return to the general version afterwards if you need to. It usually reads quite differently."
          goal: { title: "Ask for a real example", category: career, perWeek: 2 }
      - id: middle
        fromPercentile: 30
        label: "Enjoys an idea well told"
        meaning: "You like abstract ideas about as much as most people who take this test, when the subject catches you."
        motifs: [lantern, bridge]
        insight:
          title: "The bookmark is in chapter three"
          body: "A big idea in a good podcast can keep you thinking all day. The five-hundred-page version tends to stall beside the bed. You enjoy understanding things more than you enjoy difficulty for its own sake, so a great deal depends on who is doing the explaining."
        action:
          title: "Bring an idea to the table"
          body: "Take something you heard or read lately and try to explain it over a meal in two minutes. The place where you get stuck, or where they say ‘But why?’, is your next thing to look up. A live question will pull you further than a sense of duty."
          goal: { title: "Explain an idea to someone", category: growth, perWeek: 1 }
      - id: high
        fromPercentile: 70
        label: "Relishes a hard idea"
        meaning: "You enjoy theory, complexity and difficult reading more than most people."
        motifs: [heron, balloon]
        insight:
          title: "Thinking is your idea of time off"
          body: "A question with no practical use and no agreed answer can make your evening. You are at ease where things get complicated. That can tempt you to treat a simple, uncomfortable matter, such as an apology or a dentist’s appointment, as an interesting problem in need of further study."
        action:
          title: "Put one idea to work"
          body: "From whatever you are reading, draw a single claim about how to live or work, and behave for a day as though it were true. Notice what happens that the author did not mention. Experience makes objections that no amount of thinking would have raised."
          goal: { title: "Test an idea in real life", category: growth, perWeek: 1 }

  - key: O6
    name: "Questioning convention"
    description: "How readily you question traditional values and fixed rules of right and wrong. Published as Liberalism. Its statements draw on American politics, so it may fit less well elsewhere."
    direction: neutral
    bands:
      - id: low
        fromPercentile: 0
        label: "Stands by settled values"
        meaning: "You put more trust than most people in firm rules and long-held values."
        motifs: [tree, lighthouse]
        insight:
          title: "You ask why the fence was put there"
          body: "When someone wants to sweep a rule away, you think of what it has been quietly holding up. Clear standards seem to you a kindness, since everyone knows where they stand. Because their worth feels obvious, you may seldom spell it out, and others can mistake conviction for habit."
        action:
          title: "Tell the story behind a value"
          body: "Share with someone who sees things differently the experience that made one of your principles matter to you. Then ask for the story behind one of theirs. Neither of you has to budge, and you will each be harder to caricature afterwards."
          goal: { title: "Swap the stories behind our views", category: social, perWeek: 1 }
      - id: middle
        fromPercentile: 30
        label: "Weighs custom case by case"
        meaning: "You keep some conventions and question others, much as most people do."
        motifs: [bridge, cairn]
        insight:
          title: "No camp quite fits"
          body: "At one dinner table you are the radical, and at another the traditionalist, without having changed a single opinion. You tend to take questions one at a time. In a heated conversation that can look like having no view, so you may keep quiet and leave the floor to the certain."
        action:
          title: "Say both halves"
          body: "When a rule or custom comes up for debate, offer what you would keep along with what you would change, in the same breath. It is a real position, and there is often someone else at the table who was waiting to hear it."
          goal: { title: "Say what I would keep and change", category: social, perWeek: 1 }
      - id: high
        fromPercentile: 70
        label: "Questions the old rules"
        meaning: "You are readier than most people to challenge tradition and see moral questions as open."
        motifs: [birds, boat]
        insight:
          title: "‘Says who?’"
          body: "That a thing has long been done strikes you as a piece of history more than a reason. You think about who a rule leaves out, and what led a person to break it. It can be harder to see what a custom gives to those who love it, since they rarely put that in an argument."
        action:
          title: "Ask what it means to them"
          body: "Find a tradition that does nothing for you and ask someone who keeps it what they would miss if it went. Listen until you could give their answer in a way they would accept. Any change you argue for afterwards will be better aimed."
          goal: { title: "Hear out a view I do not share", category: growth, perWeek: 1 }
