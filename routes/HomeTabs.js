import React from 'react';
import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';

import useLayout from '../hooks/useLayout';
import {TabBarPositionContext} from '../screens/components';
import FieldsScreen from '../screens/fields/FieldsScreen';
import ImplementsScreen from '../screens/implements/ImplementsScreen';
import JobsScreen from '../screens/jobs/JobsScreen';
import TabBar from './TabBar';

const Tabs = createBottomTabNavigator();

const renderTabBar = props => <TabBar {...props} />;

/** In landscape the tabs move to the left, since height is limited there. */
const HomeTabs = () => {
    const tabBarPosition = useLayout().isLandscape ? 'left' : 'bottom';

    return (
        <TabBarPositionContext value={tabBarPosition}>
            <Tabs.Navigator
                tabBar={renderTabBar}
                screenOptions={{headerShown: false, tabBarPosition}}>
                <Tabs.Screen name="Jobs" component={JobsScreen} />
                <Tabs.Screen name="Fields" component={FieldsScreen} />
                <Tabs.Screen name="Implements" component={ImplementsScreen} />
            </Tabs.Navigator>
        </TabBarPositionContext>
    );
};

export default HomeTabs;
